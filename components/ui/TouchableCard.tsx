import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { radius } from '../../src/theme';
import { getSurfaceStyle, type SurfaceTone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

export interface TouchableCardProps extends TouchableProps {
  tone?: SurfaceTone;
}

export function TouchableCard({
  tone = 'card',
  style,
  ...touchableProps
}: TouchableCardProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable style={[styles.card, getSurfaceStyle(tone, colors), style]} {...touchableProps} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
});
