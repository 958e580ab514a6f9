import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { radius, spacing, touchSize } from '../../src/theme';
import { Icon } from '../ui/Icon';
import { TouchableCard } from '../ui/TouchableCard';

interface TilePagerProps {
  pageIndex: number;
  pageCount: number;
  onSelectPage: (pageIndex: number) => void;
}

export function TilePager({ pageIndex, pageCount, onSelectPage }: TilePagerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { scale } = useDashboardMetrics();
  return (
    <TouchableCard
      testID="tile-pager"
      aria-label={t('dashboard.pager', { page: pageIndex + 1, pageCount })}
      onPress={() => onSelectPage((pageIndex + 1) % pageCount)}
      style={[styles.pager, { height: touchSize.minimum * scale }]}
    >
      <Icon name="grid-outline" size={18 * scale} />
      <View style={styles.dots}>
        {Array.from({ length: pageCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === pageIndex
                ? { width: 12 * scale, backgroundColor: colors.accent }
                : { backgroundColor: colors.muted },
            ]}
          />
        ))}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  pager: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
});
