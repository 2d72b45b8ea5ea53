import type { SqlDatabase } from './sqlDatabase';

export interface Table<Row> {
  name: string;
  columns: readonly (keyof Row & string)[];
}

/** Bounds the size of the JSON parameter. */
const MAX_BATCH_ROW_COUNT = 5000;

export function insertRows<Row>(
  connection: SqlDatabase,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  return runBatches(connection, buildInsertSql(table), listColumnValues(table, rows));
}

/** Inserts each row, or updates the stored row that has its `id`. */
export function upsertRows<Row>(
  connection: SqlDatabase,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const assignments = table.columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`)
    .join(', ');
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  const sql = `${buildInsertSql(table)} WHERE true ON CONFLICT (id) DO UPDATE SET ${assignments}`;
  return runBatches(connection, sql, listColumnValues(table, rows));
}

export function deleteRows<Row>(
  connection: SqlDatabase,
  table: Table<Row>,
  ids: readonly string[],
): Promise<void> {
  const sql = `DELETE FROM ${table.name} WHERE id IN (SELECT value FROM json_each(?))`;
  return runBatches(connection, sql, ids);
}

function buildInsertSql<Row>(table: Table<Row>): string {
  const columns = table.columns.map((column) => `"${column}"`).join(', ');
  const values = table.columns.map((_, index) => `value ->> ${index}`).join(', ');
  return `INSERT INTO ${table.name} (${columns}) SELECT ${values} FROM json_each(?)`;
}

function listColumnValues<Row>(table: Table<Row>, rows: readonly Row[]): unknown[][] {
  return rows.map((row) => table.columns.map((column) => row[column]));
}

/** Binds many items as one JSON array, because every statement is a native round trip. */
async function runBatches(
  connection: SqlDatabase,
  sql: string,
  items: readonly unknown[],
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += MAX_BATCH_ROW_COUNT) {
    const batch = items.slice(startIndex, startIndex + MAX_BATCH_ROW_COUNT);
    await connection.runAsync(sql, [JSON.stringify(batch)]);
  }
}
