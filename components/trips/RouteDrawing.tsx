import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import type { Size } from '../../src/core/drawing/path';
import { fitProjection, formatRoutePaths } from '../../src/core/drawing/route';
import type { SampledPoint } from '../../src/core/trip/trackSample';
import type { Waypoint } from '../../src/core/trip/waypoint';
import { useBoxSize } from '../../src/hooks/useBoxSize';
import { useColors } from '../../src/hooks/useColors';
import { fonts, spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { LINE_STYLE } from './lineStyle';

/** More markers would hide the route. */
const MAX_MARKER_COUNT = 100;
const MAX_NUMBERED_MARKER_COUNT = 20;

interface RouteDrawingProps {
  /** Must not be empty. */
  track: readonly SampledPoint[];
  waypoints: readonly Waypoint[];
  /** Adds a legend and the waypoints' numbers. */
  isLarge?: boolean;
}

/** The start is a circle and the end a square, so that they differ by more than color. */
export function RouteDrawing(props: RouteDrawingProps): ReactElement {
  const { t } = useTranslation();
  const { size, onLayout } = useBoxSize();
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('trips.route.label')}
        onLayout={onLayout}
        style={styles.box}
      >
        {size && <RouteSvg {...props} size={size} />}
      </View>
      {props.isLarge && (
        <View aria-hidden style={styles.legend}>
          <Icon name="ellipse" size={12} color="success" />
          <AppText variant="caption" color="muted" style={styles.legendText}>
            {t('trips.route.start')}
          </AppText>
          <Icon name="square" size={12} color="danger" />
          <AppText variant="caption" color="muted">
            {t('trips.route.end')}
          </AppText>
        </View>
      )}
    </>
  );
}

function RouteSvg({
  track,
  waypoints,
  isLarge,
  size,
}: RouteDrawingProps & { size: Size }): ReactElement {
  const colors = useColors();
  // A waypoint that was saved during a pause can lie off the track.
  const project = fitProjection([...track, ...waypoints], size, isLarge ? spacing.md : spacing.sm);
  const { segmentPath, gapPath } = formatRoutePaths(track, project);
  const [start, end] = [track[0], track.at(-1)].map((point) => point && project(point));
  const markerStride = Math.ceil(waypoints.length / MAX_MARKER_COUNT);
  const isNumbered = isLarge && waypoints.length <= MAX_NUMBERED_MARKER_COUNT;
  const radius = isLarge ? 8 : 6;
  const outline = { stroke: colors.card, strokeWidth: 2 };

  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path {...LINE_STYLE} d={gapPath} stroke={colors.muted} strokeDasharray="0.1 5" />
      <Path {...LINE_STYLE} d={segmentPath} stroke={colors.accent} strokeWidth={isLarge ? 3 : 2} />
      {waypoints
        .filter((_, index) => index % markerStride === 0)
        .map((waypoint) => {
          const { x, y } = project(waypoint);
          return (
            <G key={waypoint.id}>
              <Circle {...outline} cx={x} cy={y} r={isNumbered ? 11 : 4} fill={colors.text} />
              {isNumbered && (
                <Text
                  x={x}
                  y={y + 4.5}
                  textAnchor="middle"
                  fontFamily={fonts.number}
                  fontSize={13}
                  fill={colors.card}
                >
                  {waypoint.sequenceNumber}
                </Text>
              )}
            </G>
          );
        })}
      {end && (
        <Rect
          {...outline}
          x={end.x - radius}
          y={end.y - radius}
          width={2 * radius}
          height={2 * radius}
          rx={3}
          fill={colors.danger}
        />
      )}
      {start && <Circle {...outline} cx={start.x} cy={start.y} r={radius} fill={colors.success} />}
    </Svg>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  legend: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  legendText: { marginRight: spacing.sm },
});
