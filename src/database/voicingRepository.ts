import type { SqlDatabase } from './sqlDatabase';
import { deleteRows, insertRows, upsertRows, type Table } from './table';
import { FACTORY_VOICINGS } from '../seed/factoryVoicings';
import type { Song } from '../types/song';
import type { Voicing } from '../types/voicing';
import { sanitizeText } from '../utils/sanitizeText';

export type SongReference = Pick<Song, 'id' | 'name'>;

type CustomVoicingRow = Omit<Voicing, 'notes' | 'isFactory' | 'freeTier'> & {
  notes: string;
  freeTier: number;
};

/** Holds factory and custom IDs, so that one foreign key covers both kinds. */
const VOICINGS: Table<{ id: string; isFactory: number }> = {
  name: 'voicings',
  columns: ['id', 'isFactory'],
};

const CUSTOM_VOICINGS: Table<CustomVoicingRow> = {
  name: 'customVoicings',
  columns: [
    'id',
    'name',
    'root',
    'quality',
    'complexity',
    'notes',
    'mood',
    'spacing',
    'freeTier',
    'createdAt',
  ],
};

/** Writes only the IDs that are missing: all on first launch, and those that an update adds. */
export async function registerFactoryVoicings(connection: SqlDatabase): Promise<void> {
  await connection.runAsync(
    'INSERT OR IGNORE INTO voicings (id, isFactory) SELECT value, 1 FROM json_each(?)',
    [JSON.stringify(FACTORY_VOICINGS.map((voicing) => voicing.id))],
  );
}

/** In insertion order. */
export async function selectCustomVoicings(connection: SqlDatabase): Promise<Voicing[]> {
  const rows = await connection.getAllAsync<CustomVoicingRow>(
    'SELECT * FROM customVoicings ORDER BY rowid',
    [],
  );
  return rows.map(parseVoicingRow);
}

export async function insertCustomVoicings(
  connection: SqlDatabase,
  voicings: readonly Voicing[],
): Promise<void> {
  const idRows = voicings.map(({ id }) => ({ id, isFactory: 0 }));
  await insertRows(connection, VOICINGS, idRows);
  await insertRows(connection, CUSTOM_VOICINGS, voicings.map(createCustomVoicingRow));
}

export function updateCustomVoicing(connection: SqlDatabase, voicing: Voicing): Promise<void> {
  return upsertRows(connection, CUSTOM_VOICINGS, [createCustomVoicingRow(voicing)]);
}

export function deleteCustomVoicings(
  connection: SqlDatabase,
  voicingIds: readonly string[],
): Promise<void> {
  return deleteRows(connection, VOICINGS, voicingIds);
}

export function selectSongsUsingVoicing(
  connection: SqlDatabase,
  voicingId: string,
): Promise<SongReference[]> {
  return connection.getAllAsync<SongReference>(
    `SELECT DISTINCT songs.id, songs.name FROM chordCards
     JOIN sections ON sections.id = chordCards.sectionId
     JOIN songs ON songs.id = sections.songId
     WHERE chordCards.voicingId = ?
     ORDER BY songs.name COLLATE NOCASE`,
    [voicingId],
  );
}

export async function selectUnusedVoicingIds(connection: SqlDatabase): Promise<string[]> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT id FROM customVoicings
     WHERE NOT EXISTS (SELECT 1 FROM chordCards WHERE voicingId = customVoicings.id)
       AND id NOT IN (SELECT voicingId FROM jamPads)`,
    [],
  );
  return rows.map((row) => row.id);
}

function createCustomVoicingRow(voicing: Voicing): CustomVoicingRow {
  return {
    ...voicing,
    name: sanitizeText(voicing.name),
    notes: JSON.stringify(voicing.notes),
    freeTier: Number(voicing.freeTier),
  };
}

function parseVoicingRow(row: CustomVoicingRow): Voicing {
  return { ...row, notes: JSON.parse(row.notes), isFactory: false, freeTier: row.freeTier === 1 };
}
