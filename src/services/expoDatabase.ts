import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../database/sqlDatabase';

const DATABASE_FILE_NAME = 'chordlark.db';

export function openExpoDatabase(): Promise<SqlDatabase> {
  return openDatabaseAsync(DATABASE_FILE_NAME);
}
