import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';
import type { OpenSqlDatabase, SqlDatabase } from './sqlDatabase';
import { StorageError, wrapStorageError } from './storageError';
import { registerFactoryVoicings } from './voicingRepository';

const databasesByConnection = new WeakMap<SqlDatabase, Database>();

/**
 * Opens and migrates the database. Rejects with a `StorageError` whose code is `newerVersion`,
 * `diskFull` or `cannotOpen`, and then leaves the stored data as it was.
 */
export async function openDatabase(openSqlDatabase: OpenSqlDatabase): Promise<Database> {
  try {
    const database = getDatabase(await openSqlDatabase());
    // Checked first, because changing the journal mode writes to the file.
    await database.runQuery(readSupportedSchemaVersion);
    // SQLite applies neither pragma inside a transaction.
    await database.runQuery((connection) =>
      connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL'),
    );
    await database.runTransaction(async (connection) => {
      await migrateSchema(connection);
      await registerFactoryVoicings(connection);
    });
    return database;
  } catch (error) {
    const isNewerVersion = error instanceof StorageError && error.code === 'newerVersion';
    throw isNewerVersion ? error : wrapStorageError(error, 'cannotOpen');
  }
}

/** The app can mount twice in one process. Two queues would interleave their transactions. */
function getDatabase(connection: SqlDatabase): Database {
  const database = databasesByConnection.get(connection) ?? createDatabase(connection);
  databasesByConnection.set(connection, database);
  return database;
}

async function readSupportedSchemaVersion(connection: SqlDatabase): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (row.user_version > MIGRATIONS.length) {
    throw new StorageError(
      'newerVersion',
      `user_version ${row.user_version} exceeds supported version ${MIGRATIONS.length}`,
    );
  }
  return row.user_version;
}

async function migrateSchema(connection: SqlDatabase): Promise<void> {
  const schemaVersion = await readSupportedSchemaVersion(connection);
  for (let version = schemaVersion; version < MIGRATIONS.length; version++) {
    await connection.execAsync(MIGRATIONS[version]);
    await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
  }
}
