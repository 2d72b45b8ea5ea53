import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { USER_DATA_V1 } from '../../../test/fixtures/userDataV1';
import { FakeSqlite } from '../../../test/sqlite.fake';
import { openDataStores, readUserData } from '../../../test/support/dataStores';
import { isDrumPresetId, isStrumFeelId } from '../../seed/factoryPresets';
import { FACTORY_VOICINGS_BY_ID } from '../../seed/factoryVoicings';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures');
const RELEASED_STRUM_FEEL_IDS = [
  'block',
  'up',
  'down',
  'alternate',
  'slow-up',
  'slow-down',
  'flick',
  'harp',
  'bass-first',
];
const RELEASED_DRUM_PRESET_IDS = [
  'pop',
  'rock',
  'waltz',
  'ballad',
  'dance',
  'hip-hop',
  'funk',
  'half-time',
  'trap',
  'bossa-nova',
  'reggae',
  'reggaeton',
  'polka',
  'folk-waltz',
  'six-eight-ballad',
  'slow-blues',
  'jig',
  'five-four-groove',
  'five-eight-groove',
  'seven-eight-groove',
];

describe('a version 1 database', () => {
  let temporaryDirectory: string;
  let sqlite: FakeSqlite;

  beforeEach(() => {
    temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'chordlark-'));
    const databasePath = path.join(temporaryDirectory, 'chordlark.db');
    copyFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.db'), databasePath);
    sqlite = new FakeSqlite(databasePath);
  });

  afterEach(() => {
    sqlite.close();
    rmSync(temporaryDirectory, { recursive: true });
  });

  it('opens with every record', async () => {
    expect(await readUserData(await openDataStores(sqlite))).toEqual(USER_DATA_V1);
  });

  it('has 538 factory voicing IDs that are all still in the seed data', async () => {
    const rows = await sqlite.getAllAsync<{ id: string }>('SELECT id FROM voicings', []);
    expect(rows.filter(({ id }) => FACTORY_VOICINGS_BY_ID.has(id))).toHaveLength(538);
  });
});

describe('a version 1 backup', () => {
  it('restores every record', async () => {
    const stores = await openDataStores();
    await stores.backupActions.restoreBackup(
      readFileSync(path.join(FIXTURE_DIRECTORY, 'backup-v1.json')),
    );
    expect(await readUserData(stores)).toEqual(USER_DATA_V1);
  });
});

describe('seed data', () => {
  it('keeps every released strum feel ID', () => {
    expect(RELEASED_STRUM_FEEL_IDS.filter((id) => !isStrumFeelId(id))).toEqual([]);
  });

  it('keeps every released drum preset ID', () => {
    expect(RELEASED_DRUM_PRESET_IDS.filter((id) => !isDrumPresetId(id))).toEqual([]);
  });
});
