import { requireOptionalNativeModule } from 'expo';

interface BackupExclusionModule {
  /** `path` is the file system path of an existing directory. */
  excludeDirectory(path: string): Promise<void>;
}

/** Null in Expo Go and on Android, where the manifest turns backups off. */
export const backupExclusion =
  requireOptionalNativeModule<BackupExclusionModule>('BackupExclusion');
