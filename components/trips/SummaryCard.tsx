import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../src/core/format/duration';
import {
  computeTripStatistics,
  getTripDistanceM,
  type TripSummary,
} from '../../src/core/trip/summary';
import { isTripOpen } from '../../src/core/trip/trip';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useLiveTrip } from '../../src/hooks/useLiveTrip';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { LabeledValue, type LabeledValueProps } from './LabeledValue';

/** Advances once a second while `trip` is open. */
function useEndTimeMs(trip: TripSummary): number {
  const { readings } = useServices();
  const isOpen = isTripOpen(trip);
  useEffect(() => (isOpen ? readings.startTicking() : undefined), [isOpen, readings]);
  return useAppStore(
    'readings',
    ({ nowMs }) => trip.endedAtMs ?? nowMs - ((nowMs - trip.startedAtMs) % 1000),
  );
}

export function SummaryCard({ trip: storedTrip }: { trip: TripSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatHeight, formatSpeed, unit, speedSymbol, heightSymbol } =
    useFormatter();
  const { isLarge } = useSafeWindow();
  const trip = useLiveTrip(storedTrip);
  const statistics = computeTripStatistics(trip, useEndTimeMs(trip));

  const rows: (LabeledValueProps & { id: string })[][] = [
    [
      {
        id: 'distance',
        label: t('trips.summary.distance'),
        value: formatDistance(getTripDistanceM(trip)),
        unit,
        color: 'accent',
      },
      {
        id: 'duration',
        label: t('trips.summary.duration'),
        value: formatDuration(statistics.durationMs),
      },
      {
        id: 'moving-time',
        label: t('trips.summary.movingTime'),
        value: formatDuration(trip.movingTimeS * 1000),
      },
      {
        id: 'max-speed',
        label: t('trips.summary.maxSpeed'),
        value: formatSpeed(trip.maxSpeedMps),
        unit: speedSymbol,
      },
    ],
    [
      {
        id: 'moving-average',
        label: t('trips.summary.movingAverage'),
        value: formatSpeed(statistics.movingAverageMps),
        unit: speedSymbol,
      },
      {
        id: 'overall-average',
        label: t('trips.summary.overallAverage'),
        value: formatSpeed(statistics.overallAverageMps),
        unit: speedSymbol,
      },
      {
        id: 'ascent',
        label: t('common.tile.ascent'),
        value: formatHeight(trip.ascentM),
        unit: heightSymbol,
      },
      {
        id: 'descent',
        label: t('common.tile.descent'),
        value: formatHeight(trip.descentM),
        unit: heightSymbol,
      },
    ],
  ];

  return (
    <Card style={isLarge ? styles.largeCard : styles.card}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map(({ id, ...cell }) => (
            <LabeledValue key={id} testID={`summary-${id}`} isLarge={isLarge} {...cell} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12, paddingLeft: spacing.md, paddingRight: spacing.sm },
  largeCard: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
});
