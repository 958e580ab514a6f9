import type { ReactElement } from 'react';
import { computeAverageSpeedMps } from '../../../src/core/trip/average';
import type { Trip } from '../../../src/core/trip/trip';
import { useAppStore } from '../../../src/hooks/useAppStore';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { GpsTileValue } from './TileValue';

const SPEED_SELECTORS = {
  average: (trip: Trip) =>
    computeAverageSpeedMps(trip.counters.average, trip.maxSpeedMps, trip.calibrationFactor),
  partialAverage: (trip: Trip) =>
    computeAverageSpeedMps(trip.counters.partial, trip.maxSpeedMps, trip.calibrationFactor),
  maxSpeed: (trip: Trip) => trip.maxSpeedMps,
};

export function TripSpeedValue({ tileId }: { tileId: keyof typeof SPEED_SELECTORS }): ReactElement {
  const { formatSpeed, speedSymbol } = useFormatter();
  const text = useAppStore('session', ({ trip }) => formatSpeed(SPEED_SELECTORS[tileId](trip)));
  return <GpsTileValue tileId={tileId} text={text} suffix={speedSymbol} />;
}

export function ElevationValue({ tileId }: { tileId: 'ascent' | 'descent' }): ReactElement {
  const { formatHeight, heightSymbol } = useFormatter();
  const text = useAppStore('session', ({ trip }) => formatHeight(trip.elevation[`${tileId}M`]));
  return <GpsTileValue tileId={tileId} text={text} suffix={heightSymbol} />;
}
