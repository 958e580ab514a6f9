import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatPath, type Size } from '../../src/core/drawing/path';
import { fitProjection } from '../../src/core/drawing/route';
import type { Position } from '../../src/core/geo/geodesic';
import { useColors } from '../../src/hooks/useColors';
import { spacing } from '../../src/theme';
import { IconSquare } from '../ui/IconSquare';
import { LINE_STYLE } from './lineStyle';

interface RouteThumbnailProps extends Size {
  positions: readonly Position[];
}

export function RouteThumbnail({ positions, ...size }: RouteThumbnailProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.box, size]}>
      {positions.length < 2 ? (
        <IconSquare name="location-outline" size={48} />
      ) : (
        <Svg {...size}>
          <Path
            {...LINE_STYLE}
            d={formatPath(positions.map(fitProjection(positions, size, spacing.xs)))}
            stroke={colors.accent}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
