import type { PickDocument } from './documentPicker';
import type { ExportFiles } from './exportFiles';
import type { LocationSource, Unsubscribe } from './locationSource';
import type { SqlConnection } from './sqlConnection';

/** `inactive` is visible without the focus, as under a system dialog on iOS. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface KeyPress {
  /** A W3C key code such as `ArrowUp`, or the platform's number for a key that has none. */
  key: string;
  /** True for the presses that a held key generates after the first. */
  isRepeat: boolean;
}

export type Tone = 'countdown' | 'start' | 'reset' | 'signalLost' | 'speedChange';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Platform {
  appVersion: string;
  deviceLanguageCodes: readonly string[];
  clipboard: Clipboard;
  exportFiles: ExportFiles;
  keyValueStorage: KeyValueStorage;
  lifecycle: Lifecycle;
  location: LocationSource;
  pickDocument: PickDocument;
  createId(): string;
  getNowMs(): number;
  logError(error: unknown): void;
  openDatabase(): Promise<SqlConnection>;
  playTone(tone: Tone): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** A React hook that listens to remotes and keyboards while its component is mounted. */
  useKeyPresses(listener: (press: KeyPress) => void): void;
}
