import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { radius } from '../../src/theme';
import { getSurfaceStyle, type SurfaceTone } from './tones';

interface CardProps extends ViewProps {
  tone?: SurfaceTone;
}

export function Card({ tone = 'card', style, ...viewProps }: CardProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.card, getSurfaceStyle(tone, colors), style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
});
