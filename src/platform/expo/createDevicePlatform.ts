import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { version } from '../../../package.json';
import type { LifecycleState, Platform } from '../platform';
import { pickExpoDocument } from './expoDocumentPicker';
import { expoExportFiles } from './expoExportFiles';
import { createExpoLocationSource } from './expoLocationSource';
import { openSqliteConnection } from './sqliteConnection';

const KEEP_AWAKE_TAG = 'etapa-trip';

function getLifecycleState(): LifecycleState {
  const state = AppState.currentState;
  return state === 'active' || state === 'background' ? state : 'inactive';
}

/** Omits the key listener, whose module throws on import in Expo Go. */
export function createDevicePlatform(): Omit<Platform, 'useKeyPresses'> {
  return {
    appVersion: version,
    deviceLanguageCodes: getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    clipboard: {
      getText: () => getStringAsync(),
      setText: async (text) => void (await setStringAsync(text)),
    },
    exportFiles: expoExportFiles,
    keyValueStorage: AsyncStorage,
    lifecycle: {
      getState: getLifecycleState,
      subscribe(listener) {
        const subscription = AppState.addEventListener('change', () =>
          listener(getLifecycleState()),
        );
        return () => subscription.remove();
      },
    },
    location: createExpoLocationSource(),
    pickDocument: pickExpoDocument,
    createId: randomUUID,
    getNowMs: () => Date.now(),
    logError: (error) => console.error(error),
    openDatabase: openSqliteConnection,
    playTone: () => Promise.resolve(),
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
