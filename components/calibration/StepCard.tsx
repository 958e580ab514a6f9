import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FitText } from '../ui/FitText';

export const LARGE_LABEL_STYLE = { fontSize: 18 };

interface StepCardProps {
  label: string;
  text: string;
  unit?: string;
  /** Marks the value that is changing. */
  isActive?: boolean;
  testID: string;
}

export function StepCard({ label, text, unit, isActive, testID }: StepCardProps): ReactElement {
  const colors = useColors();
  const { isLarge } = useSafeWindow();
  const maxFontSize = isLarge ? 110 : 46;
  return (
    <Card
      style={[styles.card, isActive && { borderColor: colors.accent, borderWidth: 2, padding: 11 }]}
    >
      <AppText variant="label" color="muted" style={isLarge && LARGE_LABEL_STYLE}>
        {label}
      </AppText>
      <FitText
        testID={testID}
        text={text}
        suffix={unit}
        suffixFontSize={isLarge ? 22 : 13}
        maxFontSize={maxFontSize}
        style={{ height: maxFontSize, flexShrink: 1 }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center', padding: 12 },
});
