import type { i18n } from 'i18next';
import type { Database } from '../db/database';
import type { Platform } from '../platform/platform';
import type { Stores } from '../store/stores';

/** What every service is built from. */
export interface ServiceContext {
  platform: Platform;
  stores: Stores;
  database: Database;
  i18n: i18n;
  /** Logs an unexpected failure and tells the user that the action did not complete. */
  reportError: (error: unknown) => void;
}
