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
import { LabeledValue } from './LabeledValue';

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

  const renderValue = (
    name: string,
    label: string,
    value: string,
    symbol?: string,
  ): ReactElement => (
    <LabeledValue
      testID={`summary-${name}`}
      label={label}
      value={value}
      unit={symbol}
      color={name === 'distance' ? 'accent' : 'text'}
      isLarge={isLarge}
    />
  );

  return (
    <Card style={isLarge ? styles.largeCard : styles.card}>
      <View style={styles.row}>
        {renderValue(
          'distance',
          t('trips.summary.distance'),
          formatDistance(getTripDistanceM(trip)),
          unit,
        )}
        {renderValue(
          'duration',
          t('trips.summary.duration'),
          formatDuration(statistics.durationMs),
        )}
        {renderValue(
          'moving-time',
          t('trips.summary.movingTime'),
          formatDuration(trip.movingTimeS * 1000),
        )}
        {renderValue(
          'max-speed',
          t('trips.summary.maxSpeed'),
          formatSpeed(trip.maxSpeedMps),
          speedSymbol,
        )}
      </View>
      <View style={styles.row}>
        {renderValue(
          'moving-average',
          t('trips.summary.movingAverage'),
          formatSpeed(statistics.movingAverageMps),
          speedSymbol,
        )}
        {renderValue(
          'overall-average',
          t('trips.summary.overallAverage'),
          formatSpeed(statistics.overallAverageMps),
          speedSymbol,
        )}
        {renderValue('ascent', t('common.tile.ascent'), formatHeight(trip.ascentM), heightSymbol)}
        {renderValue(
          'descent',
          t('common.tile.descent'),
          formatHeight(trip.descentM),
          heightSymbol,
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12, paddingLeft: spacing.md, paddingRight: spacing.sm },
  largeCard: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
});
