import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { classifyDeviation } from '../../../src/core/regularity/deviationStatus';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { useServices } from '../../../src/hooks/useServices';
import { Notice } from '../../ui/Notice';

export function StageResultNotice({ resultS }: { resultS: number }): ReactElement {
  const { t } = useTranslation();
  const { recording } = useServices();
  const { formatSignedNumber } = useFormatter();
  return (
    <Notice
      tone="success"
      title={t('dashboard.stage.complete')}
      body={t('dashboard.stage.result', {
        seconds: formatSignedNumber(resultS, 1),
        status: t(`common.deviation.${classifyDeviation(resultS)}`),
      })}
      action={{ label: t('dashboard.stage.endShort'), onPress: recording.endStage }}
    />
  );
}
