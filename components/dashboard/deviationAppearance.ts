import type { DeviationStatus } from '../../src/core/regularity/deviationStatus';
import type { ColorName } from '../../src/theme';
import type { IconName } from '../ui/Icon';

export const DEVIATION_APPEARANCES: Record<DeviationStatus, { icon: IconName; color: ColorName }> =
  {
    ahead: { icon: 'caret-up', color: 'danger' },
    behind: { icon: 'caret-down', color: 'accent' },
    onTime: { icon: 'checkmark-circle', color: 'success' },
  };
