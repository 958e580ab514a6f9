import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../src/hooks/useColors';
import type { ColorName } from '../../src/theme';

const ROUTE_PATH = [
  'M44 122 C46 106 34 114 30 106 S14 104 18 96 S24 92 24 84 S31 78 27 72',
  'C22 62 4 60 11 55 S14 47 20 44 S22 36 21 30 S28 26 30 18 S42 20 52 20 S62 27 71 26',
  'C78 16 80 27 88 24 S92 38 99 36 S104 42 116 37 S130 38 140 39 S138 50 141 55 S145 60 145 64',
  'C150 70 163 72 154 78 S152 87 138 87 S122 86 119 92 S118 105 110 105 S102 114 91 106',
].join(' ');

const MARKERS: { x: number; y: number; radius: number; color: ColorName }[] = [
  { x: 44, y: 122, radius: 6, color: 'success' },
  { x: 27, y: 72, radius: 4.5, color: 'text' },
  { x: 71, y: 26, radius: 4.5, color: 'text' },
  { x: 145, y: 64, radius: 4.5, color: 'text' },
  { x: 91, y: 106, radius: 6, color: 'danger' },
];

/** A decorative route with its start, waypoints and finish. It fills the free height. */
export function RouteIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden viewBox="0 8 166 124" style={styles.drawing}>
      <Path
        d={ROUTE_PATH}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.2}
        strokeLinejoin="round"
      />
      {MARKERS.map(({ x, y, radius, color }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={radius}
          fill={colors[color]}
          stroke={colors.card}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ drawing: { flex: 1, width: '100%' } });
