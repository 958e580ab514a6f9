import type { TileId } from '../../src/core/settings/tiles';
import type { IconName } from '../ui/Icon';

export const TILE_ICONS: Record<TileId, IconName> = {
  partialAverage: 'speedometer-outline',
  heading: 'compass-outline',
  note: 'reader-outline',
  stopwatch: 'stopwatch-outline',
  coordinates: 'location-outline',
  time: 'time-outline',
  startTime: 'alarm-outline',
  average: 'stats-chart-outline',
  maxSpeed: 'flash-outline',
  altitude: 'triangle-outline',
  ascent: 'trending-up-outline',
  descent: 'trending-down-outline',
  satellites: 'planet-outline',
};
