import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useServices } from '../../src/hooks/useServices';
import { Notice } from '../ui/Notice';

export function BackgroundNotice(): ReactElement {
  const { t } = useTranslation();
  const { location, stores, reportError } = useServices();
  const hasStartFailed = useAppStore('location', (state) => state.hasBackgroundStartFailed);
  const allowAction = {
    label: t('location.allow'),
    onPress: () => void location.requestBackgroundAccess().catch(reportError),
  };
  return (
    <Notice
      tone="warning"
      title={t('location.background.notice.title')}
      body={t('location.background.notice.body')}
      // A failed start is retried automatically.
      action={hasStartFailed ? undefined : allowAction}
      onDismiss={() => stores.interaction.setState({ isBackgroundWarningDismissed: true })}
    />
  );
}
