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

  /** Starts the foreground watcher. */
  subscribe(listener: (fix: Fix) => void): Promise<Unsubscribe>;
  /** The task stays alive until the listener's promise settles. */
  setBackgroundListener(listener: (fixes: Fix[]) => Promise<void>): void;
  startBackgroundUpdates(notification: RecordingNotification): Promise<void>;
  /** Does nothing if the task is not running. */
  stopBackgroundUpdates(): Promise<void>;
  /** Never calls `listener` on a platform that has no satellite counts. */
  subscribeToSatellites(listener: (counts: SatelliteCounts) => void): Unsubscribe;
}
