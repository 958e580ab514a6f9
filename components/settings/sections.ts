import type { ComponentType } from 'react';
import type { IconName } from '../ui/Icon';
import { DisplaySection } from './DisplaySection';
import { MeasuringSection } from './MeasuringSection';
import { PrivacySection } from './PrivacySection';
import { RallySection } from './RallySection';
import { RemoteSection } from './RemoteSection';
import { TilesSection } from './TilesSection';

export const SECTION_NAMES = [
  'measuring',
  'rally',
  'tiles',
  'display',
  'remote',
  'privacy',
] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

export const SECTIONS: Record<SectionName, { icon: IconName; Content: ComponentType }> = {
  measuring: { icon: 'speedometer-outline', Content: MeasuringSection },
  rally: { icon: 'flag-outline', Content: RallySection },
  tiles: { icon: 'grid-outline', Content: TilesSection },
  display: { icon: 'contrast-outline', Content: DisplaySection },
  remote: { icon: 'game-controller-outline', Content: RemoteSection },
  privacy: { icon: 'shield-checkmark-outline', Content: PrivacySection },
};
