import Sqlite from 'better-sqlite3';

import type { SqlDatabase, SqlValue } from '../src/database/sqlDatabase';

interface RecordedStatement {
  sql: string;
  /** Rows inserted, updated or deleted, including those of cascades. */
  changedRowCount: number;
}

/**
 * Real SQLite behind expo-sqlite's interface, with fault injection. To simulate an app restart,
 * pass the same instance's `open` to a new app.
 */
export class FakeSqlite implements SqlDatabase {
  /** Every statement attempted since the last `clearStatements`. */
  statements: RecordedStatement[] = [];
  /** While true, a statement that changes a row fails and its transaction is rolled back. */
  isDiskFull = false;

  private readonly connection: Sqlite.Database;
  private readonly totalChangesQuery: Sqlite.Statement;
  private statementCountUntilFailure = Infinity;

  constructor(filePath = ':memory:') {
    this.connection = new Sqlite(filePath);
    this.totalChangesQuery = this.connection.prepare('SELECT total_changes()').pluck();
  }

  /** Foreign keys start disabled, as on a new expo-sqlite connection. */
  readonly open = async (): Promise<SqlDatabase> => {
    this.connection.pragma('foreign_keys = OFF');
    return this;
  };

  async execAsync(sql: string): Promise<void> {
    this.executeStatement(sql, () => this.connection.exec(sql));
  }

  async runAsync(sql: string, parameters: SqlValue[]): Promise<unknown> {
    return this.executeStatement(sql, () => this.connection.prepare(sql).run(parameters));
  }

  async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const rows = this.executeStatement(sql, () =>
      this.connection.prepare<[SqlValue[]], Row>(sql).all(parameters),
    );
    // Objects from the native addon belong to another realm, which Jest's matchers notice.
    return Array.from(rows, (row) => ({ ...row }));
  }

  /** Fails one statement once. `statementIndex` 0 is the next statement. */
  failStatement(statementIndex = 0): void {
    this.statementCountUntilFailure = statementIndex;
  }

  clearStatements(): void {
    this.statements = [];
  }

  countChangedRows(): number {
    return this.statements.reduce((sum, statement) => sum + statement.changedRowCount, 0);
  }

  /** Returns every row by table name, without recording a statement. */
  dumpTables(): Record<string, unknown[]> {
    const tableNames = this.connection
      .prepare<[], string>("SELECT name FROM sqlite_schema WHERE type = 'table'")
      .pluck()
      .all();
    return Object.fromEntries(
      tableNames.map((name) => [
        name,
        this.connection.prepare(`SELECT * FROM ${name} ORDER BY id`).all(),
      ]),
    );
  }

  close(): void {
    this.connection.close();
  }

  private executeStatement<Result>(sql: string, execute: () => Result): Result {
    const statement = { sql, changedRowCount: 0 };
    this.statements.push(statement);
    if (this.statementCountUntilFailure-- === 0) {
      throw new Error('Error code 10: disk I/O error');
    }
    const previousChangeCount = Number(this.totalChangesQuery.get());
    const result = rethrowInThisRealm(execute);
    statement.changedRowCount = Number(this.totalChangesQuery.get()) - previousChangeCount;
    if (this.isDiskFull && statement.changedRowCount > 0) {
      this.connection.exec('ROLLBACK');
      throw new Error('Error code 13: database or disk is full');
    }
    return result;
  }
}

/** better-sqlite3 keeps the error class of the first Jest suite that loaded it. */
function rethrowInThisRealm<Result>(execute: () => Result): Result {
  try {
    return execute();
  } catch (error) {
    throw new Error(String(error));
  }
}
