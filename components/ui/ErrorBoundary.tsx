import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../src/hooks/useServices';
import { Button } from './Button';
import { StatusView } from './StatusView';

/** Recording runs in the services, outside React, so it continues while the fallback is shown. */
export function ErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { platform } = useServices();
  return (
    <ReactErrorBoundary FallbackComponent={ErrorFallback} onError={platform.logError}>
      {children}
    </ReactErrorBoundary>
  );
}

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      icon="construct-outline"
      title={t('common.crash.title')}
      body={t('common.crash.body')}
    >
      <Button
        tone="primary"
        label={t('common.goToDashboard')}
        onPress={() => resetErrorBoundary()}
      />
    </StatusView>
  );
}
