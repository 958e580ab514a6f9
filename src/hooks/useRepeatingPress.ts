import { useEffect, useRef } from 'react';
import type { PressableProps } from 'react-native';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 120;

/** Props for a button that runs `action` once per tap and repeatedly while held. */
export function useRepeatingPress(
  action: () => void,
): Pick<PressableProps, 'onPress' | 'onLongPress' | 'onPressOut' | 'delayLongPress'> {
  const intervalId = useRef<ReturnType<typeof setInterval>>(undefined);
  const latestAction = useRef(action);
  useEffect(() => {
    latestAction.current = action;
  });
  useEffect(() => () => clearInterval(intervalId.current), []);

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onPress: () => action(),
    onLongPress() {
      action();
      clearInterval(intervalId.current);
      intervalId.current = setInterval(() => latestAction.current(), REPEAT_INTERVAL_MS);
    },
    onPressOut: () => clearInterval(intervalId.current),
  };
}
