import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { radius } from '../../src/theme';
import { Icon, type IconName } from './Icon';

export function IconSquare({ name, size = 40 }: { name: IconName; size?: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.square, { width: size, height: size, backgroundColor: colors.accentTint }]}
    >
      <Icon name={name} size={size * 0.55} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});
