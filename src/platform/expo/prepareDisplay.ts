import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { preventAutoHideAsync } from 'expo-splash-screen';

/** Call before the first render. The app config alone gives Android one landscape direction. */
export async function prepareDisplay(): Promise<void> {
  await Promise.all([preventAutoHideAsync(), lockAsync(OrientationLock.LANDSCAPE)]);
}
