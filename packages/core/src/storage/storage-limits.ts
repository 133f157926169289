/**
 * The cap of AsyncStorage's SQLite database on Android, which defaults to 6 MB. It holds a library
 * of `MAX_BACKUP_BYTES` with SQLite's page overhead. The Expo config loads this module, so it has
 * no imports.
 */
export const ANDROID_DATABASE_SIZE_MB = 512;
