import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useServices } from '../../src/hooks/useServices';
import type { LocationProblem } from '../../src/store/locationState';
import { isMeasuring } from '../../src/store/stores';
import { Notice } from '../ui/Notice';

const ACTION_KEYS = {
  undetermined: 'location.allow',
  denied: 'common.retry',
  blocked: 'location.open',
  approximate: 'location.open',
  disabled: 'location.open',
} as const satisfies Record<LocationProblem, string>;

/** During a measurement the consequence comes first and the cause second. */
export function LocationProblemNotice({ problem }: { problem: LocationProblem }): ReactElement {
  const { t } = useTranslation();
  const { location, reportError } = useServices();
  const isMeasuringNow = useAppStore('session', isMeasuring);
  const cause = t(`location.problem.${problem}.title`);
  return (
    <Notice
      tone="danger"
      title={isMeasuringNow ? t('location.notCounting') : cause}
      body={isMeasuringNow ? cause : t(`location.problem.${problem}.hint`)}
      action={{
        label: t(ACTION_KEYS[problem]),
        onPress: () => void location.resolveProblem().catch(reportError),
      }}
    />
  );
}
