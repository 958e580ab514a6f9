import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  isLongEnoughToDraw,
  PROFILE_KINDS,
  type ProfileKind,
} from '../../src/core/drawing/profile';
import type { Position } from '../../src/core/geo/geodesic';
import type { TripSummary } from '../../src/core/trip/summary';
import type { SampledPoint } from '../../src/core/trip/trackSample';
import type { Waypoint } from '../../src/core/trip/waypoint';
import { usePositionText } from '../../src/hooks/usePositionText';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { useTrackSample } from '../../src/hooks/useTrackSample';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { LoadFailedView, LoadingView } from '../ui/StatusView';
import { EmptyPane } from './EmptyPane';
import { ProfileChart } from './ProfileChart';
import { RouteDrawing } from './RouteDrawing';

interface TrackChartsProps {
  trip: TripSummary;
  waypoints: readonly Waypoint[];
}

type ChartsProps = TrackChartsProps & { track: readonly SampledPoint[] };

/** Loads the track on its own, so that the summary does not wait for it. */
export function TrackCharts({ trip, waypoints }: TrackChartsProps): ReactElement {
  const { t } = useTranslation();
  const { isLarge } = useSafeWindow();
  const query = useTrackSample(trip.id);

  if (query.status === 'ready' && isLongEnoughToDraw(query.data)) {
    const Charts = isLarge ? TabletCharts : PhoneCharts;
    return <Charts trip={trip} waypoints={waypoints} track={query.data} />;
  }
  const firstPoint = query.status === 'ready' ? query.data[0] : undefined;
  return (
    <Card style={styles.flexible}>
      {query.status === 'loading' && <LoadingView />}
      {query.status === 'failed' && <LoadFailedView onRetry={query.reload} />}
      {query.status === 'ready' &&
        (firstPoint ? (
          <StationaryPane position={firstPoint} />
        ) : (
          <EmptyPane
            icon="analytics-outline"
            title={t('trips.route.emptyTitle')}
            body={t('trips.route.emptyBody')}
          />
        ))}
    </Card>
  );
}

function StationaryPane({ position }: { position: Position }): ReactElement {
  const { t } = useTranslation();
  const positionText = usePositionText(position);
  return (
    <EmptyPane icon="location-outline" title={t('trips.route.stationary')} body={positionText} />
  );
}

function PhoneCharts({ trip, waypoints, track }: ChartsProps): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ProfileKind>('altitude');
  return (
    <Card style={styles.phoneCard}>
      <RouteDrawing track={track} waypoints={waypoints} />
      <View style={styles.phoneProfile}>
        <ChipGroup
          options={PROFILE_KINDS.map((value) => ({ value, label: t(`trips.profile.${value}`) }))}
          selectedValue={kind}
          onSelect={setKind}
        />
        <ProfileChart trip={trip} track={track} kind={kind} />
      </View>
    </Card>
  );
}

function TabletCharts({ trip, waypoints, track }: ChartsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.tabletRoute}>
        <RouteDrawing isLarge track={track} waypoints={waypoints} />
      </Card>
      <View style={styles.tabletProfiles}>
        {PROFILE_KINDS.map((kind) => (
          <Card key={kind} style={styles.tabletProfile}>
            <AppText variant="label" color="muted">
              {t(`trips.profile.${kind}`)}
            </AppText>
            <ProfileChart trip={trip} track={track} kind={kind} />
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  phoneCard: { flex: 1, flexDirection: 'row', gap: spacing.xs, padding: spacing.tile },
  phoneProfile: { flex: 2, minWidth: 240, paddingRight: spacing.tile },
  tabletRoute: { flex: 1.8, padding: spacing.md },
  tabletProfiles: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  tabletProfile: { flex: 1, gap: spacing.sm, padding: spacing.md },
});
