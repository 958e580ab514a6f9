import type { Fix } from '../core/gps/fix';

/** `blocked` is a denial that only the system settings can reverse. */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'blocked';

export type BackgroundPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface SatelliteCounts {
  usedCount: number;
  inViewCount: number;
}

export interface RecordingNotification {
  title: string;
  body: string;
}

export type Unsubscribe = () => void;

export interface LocationSource {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  getBackgroundPermission(): Promise<BackgroundPermission>;
  requestBackgroundPermission(): Promise<BackgroundPermission>;
  /** False while location is switched off for the whole device. */
  isLocationEnabled(): Promise<boolean>;
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;

  /** Starts the foreground watcher. It delivers nothing more after it has called `onError`. */
  subscribe(listener: (fix: Fix) => void, onError?: (error: Error) => void): Promise<Unsubscribe>;
  /**
   * The task stays alive until the listener's promise settles. `fixes` is empty when the task ran
   * with an error and no data.
   */
  setBackgroundListener(listener: (fixes: Fix[]) => Promise<void>): void;
  /** Restarts the task if it is running. Android rejects the call unless the app is active. */
  startBackgroundUpdates(notification: RecordingNotification): Promise<void>;
  /** Does nothing if the task is not running. */
  stopBackgroundUpdates(): Promise<void>;
  /** Never calls `listener` on a platform that has no satellite counts. */
  subscribeToSatellites(listener: (counts: SatelliteCounts) => void): Unsubscribe;
}
