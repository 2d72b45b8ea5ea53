import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../database/sqlDatabase';

const DATABASE_FILE_NAME = 'chordlark.db';

let connectionPromise: Promise<SqlDatabase> | null = null;

/** Every call resolves with the same connection. The call after a failure tries again. */
export function openExpoDatabase(): Promise<SqlDatabase> {
  connectionPromise ??= openDatabaseAsync(DATABASE_FILE_NAME).catch((error: unknown) => {
    connectionPromise = null;
    throw error;
  });
  return connectionPromise;
}
