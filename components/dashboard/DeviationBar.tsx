import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useColors } from '../../src/hooks/useColors';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import type { ColorName } from '../../src/theme';

const SEGMENTS_PER_SIDE = 10;
/** Seconds from the centre mark, which is 0. */
const SEGMENT_OFFSETS = Array.from(
  { length: 2 * SEGMENTS_PER_SIDE + 1 },
  (_, index) => index - SEGMENTS_PER_SIDE,
);

/** One segment per second: ahead to the right of the mark, behind to the left. */
export const DeviationBar = memo(function DeviationBar({
  color,
}: {
  color: ColorName;
}): ReactElement {
  const colors = useColors();
  const { scale } = useDashboardMetrics();
  const litCount = useAppStore('readings', ({ deviation }) => {
    const timeS = deviation?.timeS ?? 0;
    return Math.sign(timeS) * Math.min(SEGMENTS_PER_SIDE, Math.round(Math.abs(timeS))) || 0;
  });

  return (
    <View aria-hidden style={[styles.bar, { height: 18 * scale }]}>
      {SEGMENT_OFFSETS.map((offset) => {
        if (offset === 0)
          return <View key={offset} style={[styles.mark, { backgroundColor: colors.text }]} />;
        const isLit = offset * litCount > 0 && Math.abs(offset) <= Math.abs(litCount);
        return (
          <View
            key={offset}
            style={[styles.segment, { backgroundColor: colors[isLit ? color : 'control'] }]}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  mark: { width: 4, height: '100%', borderRadius: 2 },
  segment: { flex: 1, height: '62%', borderRadius: 2 },
});
