import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { spacing } from '../../src/theme';
import { AppText } from './AppText';

export interface ListRowProps {
  title: string;
  description?: string;
  /** Draws no divider above the row. */
  isFirst?: boolean;
  /** The control. It moves below the text when both do not fit on one line. */
  children?: ReactNode;
}

export function ListRow({ title, description, isFirst, children }: ListRowProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, !isFirst && { borderTopWidth: 1, borderTopColor: colors.border }]}>
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    minHeight: 66,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
