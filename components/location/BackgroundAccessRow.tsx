import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useServices } from '../../src/hooks/useServices';
import type { LocationState } from '../../src/store/locationState';
import { Button } from '../ui/Button';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { BACKGROUND_OPTION_KEY } from './backgroundOptionKey';

function getBackgroundStatus(state: LocationState): 'on' | 'off' | 'failed' {
  if (state.permission !== 'granted' || state.backgroundPermission !== 'granted') return 'off';
  return state.hasBackgroundStartFailed ? 'failed' : 'on';
}

export function BackgroundAccessRow({ isFirst }: Pick<ListRowProps, 'isFirst'>): ReactElement {
  const { t } = useTranslation();
  const { location, reportError } = useServices();
  const status = useAppStore('location', getBackgroundStatus);
  const isBlocked = useAppStore('location', (state) => state.backgroundPermission === 'blocked');
  return (
    <ListRow
      isFirst={isFirst}
      title={t('location.background.row.title')}
      description={t(`location.background.row.${status}`, { option: t(BACKGROUND_OPTION_KEY) })}
    >
      {status === 'off' && !isBlocked ? (
        <Button
          tone="tinted"
          label={t('location.allow')}
          onPress={() => void location.requestBackgroundAccess().catch(reportError)}
        />
      ) : (
        <Button
          label={t('location.openSettings')}
          onPress={() => void location.openSystemSettings().catch(reportError)}
        />
      )}
    </ListRow>
  );
}
