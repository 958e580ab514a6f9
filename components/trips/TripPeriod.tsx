import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatClockMinute } from '../../src/core/format/duration';
import type { TripSummary } from '../../src/core/trip/summary';
import { useFormatter } from '../../src/hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { TripStatusBadge } from './TripStatusBadge';

/** Two lines, which leaves the header's width to the trip's name. */
export function TripPeriod({ trip }: { trip: TripSummary }): ReactElement {
  const { formatDate } = useFormatter();
  const { startedAtMs, endedAtMs } = trip;
  const formatInstant = (timeMs: number): string =>
    `${formatDate(timeMs)} · ${formatClockMinute(timeMs)}`;

  function formatPeriod(): string {
    if (endedAtMs === null) return formatInstant(startedAtMs);
    const date = formatDate(startedAtMs);
    return date === formatDate(endedAtMs)
      ? `${date}\n${formatClockMinute(startedAtMs)} – ${formatClockMinute(endedAtMs)}`
      : `${formatInstant(startedAtMs)} –\n${formatInstant(endedAtMs)}`;
  }

  return (
    <View>
      <AppText variant="caption" color="muted">
        {formatPeriod()}
      </AppText>
      <TripStatusBadge trip={trip} />
    </View>
  );
}
