import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CounterName } from '../../src/core/trip/trip';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useFormatter } from '../../src/hooks/useFormatter';
import { FitText } from '../ui/FitText';

interface CounterDigitsProps {
  counterName: CounterName;
  maxFontSize: number;
}

/** The only part of a counter tile that renders while it counts. */
export function CounterDigits({ counterName, maxFontSize }: CounterDigitsProps): ReactElement {
  const { formatDistance } = useFormatter();
  const text = useAppStore('readings', (readings) => formatDistance(readings[`${counterName}M`]));
  const isForward = useAppStore('session', ({ trip }) => trip.modeHistory.current === 'forward');
  return (
    <FitText
      testID={`${counterName}-value`}
      align="right"
      text={text}
      color={isForward ? 'text' : 'warningCounter'}
      maxFontSize={maxFontSize}
      style={styles.digits}
    />
  );
}

const styles = StyleSheet.create({ digits: { flex: 1 } });
