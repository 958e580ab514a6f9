import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClockMinute } from '../../src/core/format/duration';
import {
  computeTripStatistics,
  getTripDistanceM,
  type TripSummary,
} from '../../src/core/trip/summary';
import { isTripOpen } from '../../src/core/trip/trip';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useIsOpenTrip, useLiveTrip } from '../../src/hooks/useLiveTrip';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TouchableCard } from '../ui/TouchableCard';
import { joinDetails } from './joinDetails';
import { RouteThumbnail } from './RouteThumbnail';
import { SwipeToDelete } from './SwipeToDelete';
import { TripStatusBadge } from './TripStatusBadge';

interface TripRowProps {
  trip: TripSummary;
  onOpen: () => void;
  onDelete: () => void;
}

function formatShortDuration(t: TFunction, durationMs: number): string {
  const minuteCount = Math.floor(durationMs / 60_000);
  if (minuteCount < 60) return t('trips.minutes', { minutes: minuteCount || '< 1' });
  return t('trips.hoursAndMinutes', {
    hours: Math.floor(minuteCount / 60),
    minutes: String(minuteCount % 60).padStart(2, '0'),
  });
}

export function TripRow({ trip: storedTrip, onOpen, onDelete }: TripRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance, unit } = useFormatter();
  const { isLarge } = useSafeWindow();
  const nowMs = useServices().platform.getNowMs();
  const trip = useLiveTrip(storedTrip);
  const canDelete = !useIsOpenTrip(trip.id);

  const date = formatDate(trip.startedAtMs);
  const details = [
    date === formatDate(nowMs) ? t('trips.today') : date,
    formatClockMinute(trip.startedAtMs),
    ...(isTripOpen(trip)
      ? []
      : [formatShortDuration(t, computeTripStatistics(trip, nowMs).durationMs)]),
    t('trips.waypointCount', { count: trip.waypointCount }),
  ];
  const distance = formatDistance(getTripDistanceM(trip));

  return (
    <SwipeToDelete itemId={trip.id} isEnabled={canDelete} onDelete={onDelete}>
      {(isSwiped) => (
        <TouchableCard
          testID="trip-row"
          accessibilityActions={
            canDelete ? [{ name: 'delete', label: t('trips.delete.label') }] : []
          }
          onAccessibilityAction={onDelete}
          onPress={isSwiped ? undefined : onOpen}
          style={styles.row}
        >
          <RouteThumbnail
            positions={trip.outline}
            width={isLarge ? 96 : 76}
            height={isLarge ? 104 : 64}
          />
          <View style={styles.text}>
            <View style={styles.titleRow}>
              <AppText testID="user-text" variant="strong" numberOfLines={1} style={styles.name}>
                {trip.name}
              </AppText>
              <TripStatusBadge trip={trip} />
            </View>
            <AppText variant="caption" color="muted" style={styles.details}>
              {joinDetails(details)}
            </AppText>
          </View>
          <AppText variant="number" style={styles.distance}>
            {distance}
            <AppText variant="caption" color="muted">{`  ${unit}`}</AppText>
          </AppText>
          <Icon name="chevron-forward" size={18} color="muted" />
        </TouchableCard>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1, fontSize: 18 },
  details: { fontSize: 14 },
  distance: { fontSize: 32 },
});
