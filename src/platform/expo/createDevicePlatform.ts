import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { version } from '../../../package.json';
import type { Lifecycle, LifecycleState, Platform } from '../platform';
import { pickExpoDocument } from './expoDocumentPicker';
import { expoExportFiles } from './expoExportFiles';
import { createKeepAwakeSwitch } from './expoKeepAwake';
import { createExpoLocationSource } from './expoLocationSource';
import { createTonePlayer } from './expoTonePlayer';
import { openSqliteConnection } from './sqliteConnection';

function getLifecycleState(): LifecycleState {
  const state = AppState.currentState;
  return state === 'active' || state === 'background' ? state : 'inactive';
}

const lifecycle: Lifecycle = {
  getState: getLifecycleState,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', () => listener(getLifecycleState()));
    return () => subscription.remove();
  },
};

function logError(error: unknown): void {
  console.error(error);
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
    lifecycle,
    location: createExpoLocationSource(logError),
    pickDocument: pickExpoDocument,
    createId: randomUUID,
    getNowMs: () => Date.now(),
    logError,
    openDatabase: () => openSqliteConnection(logError),
    playTone: createTonePlayer(),
    setKeepAwake: createKeepAwakeSwitch(lifecycle, logError),
  };
}
