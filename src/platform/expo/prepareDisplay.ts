import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';

/** Call before the first render. */
export async function prepareDisplay(): Promise<void> {
  await preventAutoHideAsync();
  // A launch for the background task has no window to lock. The manifest covers a later window.
  if (AppState.currentState !== 'background') await lockAsync(OrientationLock.LANDSCAPE);
}
