import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { USER_DATA_V1 } from '../../../test/fixtures/userDataV1';
import { FakeSqlite } from '../../../test/sqlite.fake';
import { openDataStoresWith } from '../../../test/support/dataStores';
import { openDatabase } from '../openDatabase';

describe('openDatabase', () => {
  it('migrates once when two calls overlap', async () => {
    const sqlite = new FakeSqlite();
    await Promise.all([openDatabase(sqlite.open), openDatabase(sqlite.open)]);
    expect(sqlite.statements.filter(({ sql }) => sql.includes('CREATE TABLE'))).toHaveLength(1);
  });

  it('rejects a newer schema after reading only its version', async () => {
    const sqlite = new FakeSqlite();
    await sqlite.execAsync('PRAGMA user_version = 99');
    sqlite.clearStatements();
    await expect(openDatabase(sqlite.open)).rejects.toMatchObject({ code: 'newerVersion' });
    expect(sqlite.statements).toMatchObject([{ sql: 'PRAGMA user_version' }]);
  });

  it('can be retried after any statement of the first launch fails', async () => {
    const referenceSqlite = new FakeSqlite();
    await openDatabase(referenceSqlite.open);
    for (const statementIndex of referenceSqlite.statements.keys()) {
      const sqlite = new FakeSqlite();
      sqlite.failStatement(statementIndex);
      await expect(openDatabase(sqlite.open)).rejects.toMatchObject({ code: 'cannotOpen' });
      await openDatabase(sqlite.open);
      expect(sqlite.dumpTables()).toEqual(referenceSqlite.dumpTables());
    }
  });

  it("recognizes SQLite's own SQLITE_FULL error", async () => {
    const sqlite = new FakeSqlite();
    await sqlite.execAsync('PRAGMA max_page_count = 2');
    await expect(openDatabase(sqlite.open)).rejects.toMatchObject({ code: 'diskFull' });
  });
});

describe('openDatabase on a file', () => {
  let databasePath: string;

  beforeEach(() => {
    databasePath = path.join(mkdtempSync(path.join(tmpdir(), 'chordlark-')), 'chordlark.db');
  });

  afterEach(() => rmSync(path.dirname(databasePath), { recursive: true }));

  it('enables WAL', async () => {
    const sqlite = new FakeSqlite(databasePath);
    await openDatabase(sqlite.open);
    expect(await sqlite.getAllAsync('PRAGMA journal_mode', [])).toEqual([{ journal_mode: 'wal' }]);
    sqlite.close();
  });

  it('rejects a corrupt file and leaves it unchanged', async () => {
    const content = 'not a database'.repeat(100);
    writeFileSync(databasePath, content);
    await expect(openDatabase(async () => new FakeSqlite(databasePath))).rejects.toMatchObject({
      code: 'cannotOpen',
    });
    expect(readFileSync(databasePath, 'utf8')).toBe(content);
  });
});

describe('the schema', () => {
  it.each([
    ["DELETE FROM jamPads; DELETE FROM voicings WHERE id = 'voicing-1'", 'FOREIGN KEY'],
    ["DELETE FROM songs; DELETE FROM voicings WHERE id = 'voicing-1'", 'FOREIGN KEY'],
    ["UPDATE chordCards SET voicingId = 'missing'", 'FOREIGN KEY'],
    ['UPDATE chordCards SET beats = 17', 'CHECK'],
    ['UPDATE songs SET tempo = 39', 'CHECK'],
    ["UPDATE customVoicings SET notes = '[]'", 'CHECK'],
    ['UPDATE jamPads SET slot = 0', 'UNIQUE'],
  ])('rejects %s', async (sql, constraint) => {
    const { sqlite } = await openDataStoresWith(USER_DATA_V1);
    await expect(sqlite.execAsync(sql)).rejects.toThrow(constraint);
  });
});
