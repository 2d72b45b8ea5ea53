import type { SqlDatabase, SqlValue } from './sqlDatabase';
import { wrapStorageError } from './storageError';

export type DatabaseTask<Result> = (connection: SqlDatabase) => Promise<Result>;

/**
 * Runs tasks on one connection, one at a time and in call order. A failed statement rejects with
 * a `StorageError`. A task that awaits another task deadlocks.
 */
export interface Database {
  runQuery<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** `onCommit` runs before the next task starts, so that task sees the state which it sets. */
  runTransaction<Result>(
    task: DatabaseTask<Result>,
    onCommit?: (result: Result) => void,
  ): Promise<Result>;
}

export function createDatabase(sqlDatabase: SqlDatabase): Database {
  const connection = wrapStatementErrors(sqlDatabase);
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = queueTail.then(() => task(connection));
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return {
    runQuery: enqueueTask,
    runTransaction: (task, onCommit) =>
      enqueueTask(async () => {
        const result = await runInTransaction(connection, task);
        onCommit?.(result);
        return result;
      }),
  };
}

/**
 * SQLite can roll back by itself on a full disk, and ROLLBACK then fails. expo-sqlite's
 * `withTransactionAsync` would report that second error in place of the cause.
 */
async function runInTransaction<Result>(
  connection: SqlDatabase,
  task: DatabaseTask<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN');
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}

function wrapStatementErrors(sqlDatabase: SqlDatabase): SqlDatabase {
  return {
    execAsync: (sql) => sqlDatabase.execAsync(sql).catch(throwStatementError),
    runAsync: (sql, parameters) => sqlDatabase.runAsync(sql, parameters).catch(throwStatementError),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      sqlDatabase.getAllAsync<Row>(sql, parameters).catch(throwStatementError),
  };
}

function throwStatementError(cause: unknown): never {
  throw wrapStorageError(cause, 'statementFailed');
}
