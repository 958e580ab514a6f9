import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Line, Path, Rect, Text } from 'react-native-svg';
import { TOLERANCE_S, type DeviationSample } from '../../../src/core/regularity/runReview';
import type { Stage } from '../../../src/core/regularity/stage';
import { useBoxSize, type BoxSize } from '../../../src/hooks/useBoxSize';
import { useColors } from '../../../src/hooks/useColors';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { fonts, spacing } from '../../../src/theme';
import { DEVIATION_APPEARANCES } from '../../dashboard/deviationAppearance';
import { computeChartLayout } from './chartLayout';

const FONT_SIZE = 12;
const FILL_OPACITY = 0.14;

interface DeviationChartProps {
  stage: Stage;
  samples: readonly DeviationSample[];
}

/** Seconds ahead or behind over distance, with the speed changes and the tolerance band. */
export function DeviationChart(props: DeviationChartProps): ReactElement {
  const { t } = useTranslation();
  const { size, onLayout } = useBoxSize();
  return (
    <View
      accessible
      role="img"
      aria-label={t('stages.review.chart')}
      onLayout={onLayout}
      style={styles.box}
    >
      <View style={StyleSheet.absoluteFill}>{size && <ChartDrawing {...props} size={size} />}</View>
    </View>
  );
}

function ChartDrawing({
  stage,
  samples,
  size,
}: DeviationChartProps & { size: BoxSize }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter(stage.unit);
  const layout = computeChartLayout(stage, samples, size);
  const { plot, limitS, getX, getY } = layout;
  const span = { x: plot.left, width: plot.right - plot.left };
  const zeroY = getY(0);
  const axisY = plot.bottom + FONT_SIZE + spacing.xs;
  const curve = `M${samples.map((sample) => `${getX(sample.distanceM)} ${getY(sample.deviationS)}`).join('L')}`;
  const area = `${curve}V${zeroY}H${getX(samples[0]?.distanceM ?? 0)}Z`;
  const halves = [
    { status: 'ahead', clipY: 0, labelY: plot.top + FONT_SIZE + spacing.xs },
    { status: 'behind', clipY: zeroY, labelY: plot.bottom - spacing.tile },
  ] as const;

  return (
    <Svg {...size}>
      <Defs>
        {halves.map(({ status, clipY }) => (
          <ClipPath key={status} id={status}>
            <Rect y={clipY} width={size.width} height={zeroY} />
          </ClipPath>
        ))}
      </Defs>
      <Rect {...span} y={plot.top} height={plot.bottom - plot.top} fill={colors.background} />
      <Rect
        {...span}
        y={getY(TOLERANCE_S)}
        height={getY(-TOLERANCE_S) - getY(TOLERANCE_S)}
        fill={colors[DEVIATION_APPEARANCES.onTime.color]}
        fillOpacity={FILL_OPACITY}
      />
      <Line x1={plot.left} x2={plot.right} y1={zeroY} y2={zeroY} stroke={colors.muted} />

      <G fontFamily={fonts.semiBold} fontSize={FONT_SIZE} fill={colors.muted}>
        {layout.speedMarks.map(({ x, speed, hasLabel }, markIndex) => (
          <G key={x}>
            {markIndex > 0 && (
              <Line
                testID="speed-change-mark"
                x1={x}
                x2={x}
                y1={spacing.xs}
                y2={plot.bottom}
                stroke={colors.muted}
                strokeDasharray="3 4"
              />
            )}
            {hasLabel && (
              <Text x={x + spacing.xs} y={plot.top - spacing.tile} fill={colors.text}>
                {formatter.formatCompactNumber(speed, 2)}
              </Text>
            )}
          </G>
        ))}
        {layout.distanceTicks.map(({ x, distance }) => (
          <Text key={x} x={x} y={axisY} textAnchor="middle">
            {formatter.formatCompactNumber(distance, 3)}
          </Text>
        ))}
        <Text x={plot.right} y={axisY} textAnchor="end">
          {`${formatter.formatDistance(samples.at(-1)?.distanceM ?? 0)} ${stage.unit}`}
        </Text>
        <Text x={plot.left - spacing.tile} y={plot.top - spacing.tile} textAnchor="end">
          {formatter.speedSymbol}
        </Text>
        {[
          { seconds: limitS, y: plot.top + FONT_SIZE },
          { seconds: 0, y: zeroY + FONT_SIZE / 3 },
          { seconds: -limitS, y: plot.bottom },
        ].map(({ seconds, y }) => (
          <Text key={seconds} x={plot.left - spacing.tile} y={y} textAnchor="end">
            {t('stages.review.seconds', { seconds: formatter.formatSignedNumber(seconds) })}
          </Text>
        ))}

        {halves.map(({ status, labelY }) => {
          const color = colors[DEVIATION_APPEARANCES[status].color];
          return (
            <G key={status} clipPath={`url(#${status})`}>
              <Path d={area} fill={color} fillOpacity={FILL_OPACITY} />
              <Path d={curve} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
              <Text x={plot.left + spacing.tile} y={labelY} fill={color}>
                {t(`common.deviation.${status}`).toUpperCase()}
              </Text>
            </G>
          );
        })}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });
