import { useKeyEventListener } from 'expo-key-event';
import type { KeyPress } from '../platform';

/** Android forwards KEYCODE_BACK like any other key. It must stay the way out of a dialog. */
const ANDROID_BACK_KEY = '4';

/** Import this only in the production entry: expo-key-event throws on import in Expo Go. */
export function useExpoKeyPresses(listener: (press: KeyPress) => void): void {
  useKeyEventListener(
    ({ key, repeat }) => {
      if (key !== ANDROID_BACK_KEY) listener({ key, isRepeat: repeat === true });
    },
    // `repeat` is reported only with `captureModifiers`.
    { captureModifiers: true, preventReload: true },
  );
}
