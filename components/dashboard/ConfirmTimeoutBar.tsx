import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { CONFIRM_TIMEOUT_MS } from '../../src/core/controls/resetGuard';
import { useColors } from '../../src/hooks/useColors';

/** Shrinks during the time that is left for the confirming tap. */
export function ConfirmTimeoutBar(): ReactElement {
  const colors = useColors();
  const [scaleX] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const animation = Animated.timing(scaleX, {
      toValue: 0,
      duration: CONFIRM_TIMEOUT_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scaleX]);
  return (
    <Animated.View
      style={[styles.bar, { backgroundColor: colors.onFill, transform: [{ scaleX }] }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 5,
    opacity: 0.55,
    transformOrigin: 'left',
  },
});
