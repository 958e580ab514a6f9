import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../src/hooks/useServices';
import type { Faults } from '../../src/store/interaction';
import { Notice } from './Notice';

export function FaultNotice({ fault }: { fault: keyof Faults }): ReactElement {
  const { t } = useTranslation();
  const { stores, retryFailedWrites } = useServices();
  const remedy =
    fault === 'action'
      ? { onDismiss: () => stores.faults.setState({ action: false }) }
      : { action: { label: t('common.retry'), onPress: () => void retryFailedWrites() } };
  return (
    <Notice
      tone="danger"
      title={t(`common.fault.${fault}.title`)}
      body={t(`common.fault.${fault}.body`)}
      {...remedy}
    />
  );
}
