import type { CountingMode } from '../../src/core/trip/movement';
import type { IconName } from '../ui/Icon';

export const COUNTING_MODE_ICONS: Record<CountingMode, IconName> = {
  forward: 'arrow-up',
  hold: 'hand-left',
  reverse: 'arrow-down',
};
