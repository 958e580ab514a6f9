import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../src/hooks/useServices';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

const STATEMENTS = ['collection', 'storage', 'sharing'] as const;

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices();
  return (
    <>
      {STATEMENTS.map((name, index) => (
        <ListRow
          key={name}
          isFirst={index === 0}
          title={t(`settings.privacy.${name}.title`)}
          description={t(`settings.privacy.${name}.description`)}
        />
      ))}
      <ListRow title={t('settings.privacy.version')}>
        <AppText color="muted">{`${t('common.appName')} ${platform.appVersion}`}</AppText>
      </ListRow>
    </>
  );
}
