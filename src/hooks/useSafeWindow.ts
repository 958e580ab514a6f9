import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BoxSize } from './useBoxSize';

const MIN_LARGE_WINDOW: BoxSize = { width: 900, height: 560 };

/** The window inside the safe area. `isLarge` marks a tablet. */
export function useSafeWindow(): BoxSize & { isLarge: boolean } {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  return {
    width,
    height,
    isLarge: width >= MIN_LARGE_WINDOW.width && height >= MIN_LARGE_WINDOW.height,
  };
}
