import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ServicesContext } from '../../src/hooks/useServices';
import type { Services } from '../../src/services/createServices';
import { spacing, THEME_COLORS } from '../../src/theme';
import { DevControls, type DevControlsProps } from './DevControls';

/** Closed, it is a tab in the margin at the bottom left, where no screen has a control. */
export function DevPanel({
  services,
  ...controlProps
}: DevControlsProps & { services: Services }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ServicesContext value={services}>
      <View testID="dev-panel" style={styles.layer}>
        {isOpen && (
          <Card style={[styles.panel, { marginLeft: initialWindowMetrics?.insets.left }]}>
            <ScrollView contentContainerStyle={styles.content}>
              <DevControls {...controlProps} />
            </ScrollView>
          </Card>
        )}
        <Pressable
          role="button"
          aria-label="Dev panel"
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.tab}
        >
          <Icon name={isOpen ? 'chevron-back' : 'chevron-forward'} size={14} color="onFill" />
        </Pressable>
      </View>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: { width: 370, maxHeight: '100%' },
  content: { gap: spacing.sm, padding: spacing.md },
  tab: {
    width: 14,
    height: 48,
    marginBottom: spacing.tile,
    justifyContent: 'center',
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: THEME_COLORS.dark.warning,
  },
});
