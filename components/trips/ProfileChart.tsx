import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatPath, type Size } from '../../src/core/drawing/path';
import {
  computeProfile,
  formatProfilePaths,
  type Profile,
  type ProfileKind,
} from '../../src/core/drawing/profile';
import type { TripSummary } from '../../src/core/trip/summary';
import type { SampledPoint } from '../../src/core/trip/trackSample';
import { useBoxSize } from '../../src/hooks/useBoxSize';
import { useColors } from '../../src/hooks/useColors';
import { useFormatter } from '../../src/hooks/useFormatter';
import { radius, spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { LINE_STYLE } from './lineStyle';

/** Half a label's height, which centers each value label on its grid line. */
const PLOT_PADDING = 7;
const MIN_LENGTH_WITHOUT_DECIMALS_M = 20_000;

interface ProfileChartProps {
  trip: TripSummary;
  track: readonly SampledPoint[];
  kind: ProfileKind;
}

export function ProfileChart({ trip, track, kind }: ProfileChartProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const { size, onLayout } = useBoxSize();
  const profile = useMemo(
    () => computeProfile(track, kind, trip.maxSpeedMps),
    [track, kind, trip.maxSpeedMps],
  );

  if (!profile) {
    return (
      <View style={[styles.empty, { borderColor: colors.border }]}>
        <AppText variant="caption" color="muted" style={styles.emptyText}>
          {t(`trips.profile.missing.${kind}`)}
        </AppText>
      </View>
    );
  }

  const [formatValue, symbol] =
    kind === 'altitude'
      ? [formatter.formatHeight, formatter.heightSymbol]
      : [formatter.formatSpeed, formatter.speedSymbol];
  const min = formatValue(profile.valueRange.min);
  const max = `${formatValue(profile.valueRange.max)} ${symbol}`;
  const lengthM = profile.lengthM * trip.calibrationFactor;
  const decimalCount = lengthM < MIN_LENGTH_WITHOUT_DECIMALS_M ? 2 : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={t('trips.profile.label', { name: t(`trips.profile.${kind}`), min, max })}
      style={styles.chart}
    >
      <View style={styles.valueAxis}>
        <AxisLabel text={max} />
        <AxisLabel text={min} />
      </View>
      <View style={styles.flexible}>
        <View onLayout={onLayout} style={styles.flexible}>
          {size && <ProfileSvg profile={profile} size={size} />}
        </View>
        <View style={styles.distanceAxis}>
          <AxisLabel text="0" />
          <AxisLabel
            text={`${formatter.formatDistance(lengthM, decimalCount)} ${formatter.unit}`}
          />
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="muted" allowFontScaling={false} style={styles.axisLabel}>
      {text}
    </AppText>
  );
}

function ProfileSvg({ profile, size }: { profile: Profile; size: Size }): ReactElement {
  const colors = useColors();
  const { linePath, areaPath } = formatProfilePaths(profile, size, PLOT_PADDING);
  const gridPath = [PLOT_PADDING, size.height / 2, size.height - PLOT_PADDING]
    .map((y) =>
      formatPath([
        { x: 0, y },
        { x: size.width, y },
      ]),
    )
    .join('');
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path d={areaPath} fill={colors.accentTint} />
      <Path d={gridPath} stroke={colors.border} strokeDasharray="3 3" />
      <Path {...LINE_STYLE} d={linePath} stroke={colors.accent} />
    </Svg>
  );
}

const DISTANCE_AXIS_HEIGHT = 18;

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  chart: { flex: 1, flexDirection: 'row', gap: spacing.tile },
  valueAxis: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: DISTANCE_AXIS_HEIGHT,
  },
  distanceAxis: {
    height: DISTANCE_AXIS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  axisLabel: { fontSize: 12 },
  empty: {
    flex: 1,
    justifyContent: 'center',
    marginVertical: spacing.tile,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
  emptyText: { textAlign: 'center' },
});
