import { randomUUID } from 'node:crypto';
import { useEffect } from 'react';
import type { PickedDocument } from '../../src/platform/documentPicker';
import type { KeyPress, LifecycleState, Platform, Tone } from '../../src/platform/platform';
import type { SqlConnection } from '../../src/platform/sqlConnection';
import { createFakeLocationSource, type FakeLocationSource } from './fakeLocationSource';
import { createMemoryExportFiles, type MemoryExportFiles } from './memoryExportFiles';

/** What the app has done to the simulated device, and what the device answers. */
export interface FakeDeviceState {
  clipboardText: string;
  documentToPick: PickedDocument | null;
  isKeptAwake: boolean;
  loggedErrors: unknown[];
  playedTones: Tone[];
  storedItems: Map<string, string>;
}

export interface FakePlatform extends Platform {
  location: FakeLocationSource;
  exportFiles: MemoryExportFiles;
  state: FakeDeviceState;
  setLifecycleState(state: LifecycleState): void;
  emitKeyPress(press: KeyPress): void;
}

/** A device for Node: tests, the replay command and benchmarks. */
export function createFakePlatform(connection: SqlConnection): FakePlatform {
  const state: FakeDeviceState = {
    clipboardText: '',
    documentToPick: null,
    isKeptAwake: false,
    loggedErrors: [],
    playedTones: [],
    storedItems: new Map(),
  };
  const keyListeners = new Set<(press: KeyPress) => void>();
  const lifecycleListeners = new Set<(state: LifecycleState) => void>();
  let lifecycleState: LifecycleState = 'active';

  function useKeyPresses(listener: (press: KeyPress) => void): void {
    useEffect(() => {
      keyListeners.add(listener);
      return () => void keyListeners.delete(listener);
    }, [listener]);
  }

  return {
    state,
    appVersion: '0.0.0',
    deviceLanguageCodes: ['en'],
    clipboard: {
      getText: async () => state.clipboardText,
      async setText(text) {
        state.clipboardText = text;
      },
    },
    exportFiles: createMemoryExportFiles(),
    keyValueStorage: {
      getItem: async (key) => state.storedItems.get(key) ?? null,
      setItem: async (key, value) => void state.storedItems.set(key, value),
    },
    lifecycle: {
      getState: () => lifecycleState,
      subscribe(listener) {
        lifecycleListeners.add(listener);
        return () => lifecycleListeners.delete(listener);
      },
    },
    location: createFakeLocationSource(),
    pickDocument: async () => state.documentToPick,
    createId: randomUUID,
    getNowMs: () => Date.now(),
    logError: (error) => void state.loggedErrors.push(error),
    openDatabase: async () => connection,
    playTone: async (tone) => void state.playedTones.push(tone),
    async setKeepAwake(isEnabled) {
      state.isKeptAwake = isEnabled;
    },
    useKeyPresses,
    setLifecycleState(nextState) {
      lifecycleState = nextState;
      lifecycleListeners.forEach((listener) => listener(nextState));
    },
    emitKeyPress: (press) => keyListeners.forEach((listener) => listener(press)),
  };
}
