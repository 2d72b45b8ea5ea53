import { diffSong } from './songDiff';
import {
  assembleSongs,
  CHORD_CARDS,
  SECTIONS,
  SONGS,
  createSongRow,
  type CardRow,
  type SectionRow,
  type SongRow,
  type StoredSong,
} from './songRows';
import type { SqlDatabase } from './sqlDatabase';
import { deleteRows, insertRows, upsertRows, type Table } from './table';
import type { Song, SongSummary } from '../types/song';

export function selectSongSummaries(connection: SqlDatabase): Promise<SongSummary[]> {
  return connection.getAllAsync<SongSummary>(
    `SELECT id, name, updatedAt,
       (SELECT count(*) FROM sections WHERE songId = songs.id) AS sectionCount
     FROM songs ORDER BY rowid DESC`,
    [],
  );
}

/** The voicing of each of a song's first `maxCardCount` cards that are not rests. */
export async function selectOpeningVoicingIds(
  connection: SqlDatabase,
  songId: string,
  maxCardCount: number,
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ voicingId: string }>(
    `SELECT voicingId FROM sections JOIN chordCards ON chordCards.sectionId = sections.id
     WHERE songId = ? AND voicingId IS NOT NULL
     ORDER BY sections."order", chordCards."order" LIMIT ?`,
    [songId, maxCardCount],
  );
  return rows.map((row) => row.voicingId);
}

/** Rejects when no song has `songId`. */
export async function selectSong(connection: SqlDatabase, songId: string): Promise<StoredSong> {
  const songRows = await connection.getAllAsync<SongRow>('SELECT * FROM songs WHERE id = ?', [
    songId,
  ]);
  if (songRows.length === 0) {
    throw new RangeError(`Unknown songId "${songId}"`);
  }
  const sectionRows = await connection.getAllAsync<SectionRow>(
    'SELECT * FROM sections WHERE songId = ? ORDER BY "order"',
    [songId],
  );
  const cardRows = await connection.getAllAsync<CardRow>(
    `SELECT * FROM chordCards WHERE sectionId IN (SELECT id FROM sections WHERE songId = ?)
     ORDER BY sectionId, "order"`,
    [songId],
  );
  return {
    song: assembleSongs(songRows, sectionRows, cardRows)[0],
    sectionOrders: new Map(sectionRows.map((row) => [row.id, row.order])),
    cardOrders: new Map(cardRows.map((row) => [row.id, row.order])),
  };
}

export async function selectAllSongs(connection: SqlDatabase): Promise<Song[]> {
  return assembleSongs(
    await connection.getAllAsync('SELECT * FROM songs ORDER BY rowid', []),
    await connection.getAllAsync('SELECT * FROM sections ORDER BY songId, "order"', []),
    await connection.getAllAsync('SELECT * FROM chordCards ORDER BY sectionId, "order"', []),
  );
}

export async function insertSongs(connection: SqlDatabase, songs: readonly Song[]): Promise<void> {
  const diffs = songs.map((song) => diffSong(createEmptyBaseline(song), song));
  const sectionRows = diffs.flatMap((diff) => diff.sectionRows);
  const cardRows = diffs.flatMap((diff) => diff.cardRows);
  await insertRows(connection, SONGS, songs.map(createSongRow));
  await insertRows(connection, SECTIONS, sectionRows);
  await insertRows(connection, CHORD_CARDS, cardRows);
}

/** Writes the song's row and the rows that differ from `stored`. Returns the next baseline. */
export async function updateSong(
  connection: SqlDatabase,
  stored: StoredSong,
  song: Song,
): Promise<StoredSong> {
  const diff = diffSong(stored, song);
  await upsertRows(connection, SONGS, [createSongRow(song)]);
  await writeChildRows(connection, SECTIONS, diff.sectionRows, stored.sectionOrders);
  await writeChildRows(connection, CHORD_CARDS, diff.cardRows, stored.cardOrders);
  await deleteRows(connection, CHORD_CARDS, diff.deletedCardIds);
  await deleteRows(connection, SECTIONS, diff.deletedSectionIds);
  return {
    song,
    sectionOrders: updateOrders(stored.sectionOrders, diff.sectionRows, diff.deletedSectionIds),
    cardOrders: updateOrders(stored.cardOrders, diff.cardRows, diff.deletedCardIds),
  };
}

export function deleteSongRows(connection: SqlDatabase, songId: string): Promise<void> {
  return deleteRows(connection, SONGS, [songId]);
}

/** Rows that are new to the song are inserted, because an upsert could overwrite another song's. */
async function writeChildRows<Row extends { id: string }>(
  connection: SqlDatabase,
  table: Table<Row>,
  rows: readonly Row[],
  storedOrders: ReadonlyMap<string, number>,
): Promise<void> {
  const newRows = rows.filter((row) => !storedOrders.has(row.id));
  const changedRows = rows.filter((row) => storedOrders.has(row.id));
  await insertRows(connection, table, newRows);
  await upsertRows(connection, table, changedRows);
}

function createEmptyBaseline(song: Song): StoredSong {
  return { song: { ...song, sections: [] }, sectionOrders: new Map(), cardOrders: new Map() };
}

function updateOrders(
  storedOrders: ReadonlyMap<string, number>,
  writtenRows: readonly (SectionRow | CardRow)[],
  deletedIds: readonly string[],
): ReadonlyMap<string, number> {
  const isUnchanged =
    deletedIds.length === 0 && writtenRows.every((row) => row.order === storedOrders.get(row.id));
  if (isUnchanged) return storedOrders;

  const orders = new Map(storedOrders);
  writtenRows.forEach((row) => orders.set(row.id, row.order));
  deletedIds.forEach((id) => orders.delete(id));
  return orders;
}
