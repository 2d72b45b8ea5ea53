import type { Table } from './table';
import type { ChordCard, Section, Song } from '../types/song';
import { sanitizeText } from '../utils/sanitizeText';

export type SongRow = Omit<Song, 'sections'>;
export type SectionRow = Omit<Section, 'cards' | 'bassEnabled'> & {
  songId: string;
  order: number;
  bassEnabled: number;
};
export type CardRow = ChordCard & { sectionId: string; order: number };

/** A song as the database holds it: the baseline that the next save is compared with. */
export interface StoredSong {
  song: Song;
  sectionOrders: ReadonlyMap<string, number>;
  cardOrders: ReadonlyMap<string, number>;
}

export const SONGS: Table<SongRow> = {
  name: 'songs',
  columns: [
    'id',
    'name',
    'tempo',
    'timeSigNum',
    'timeSigDen',
    'instrument',
    'createdAt',
    'updatedAt',
  ],
};

export const SECTIONS: Table<SectionRow> = {
  name: 'sections',
  columns: [
    'id',
    'songId',
    'order',
    'kind',
    'label',
    'lyrics',
    'drumPresetId',
    'bassEnabled',
    'bassPattern',
  ],
};

export const CHORD_CARDS: Table<CardRow> = {
  name: 'chordCards',
  columns: [
    'id',
    'sectionId',
    'order',
    'voicingId',
    'beats',
    'feelMode',
    'strumFeelId',
    'velocity',
  ],
};

export function createSongRow(song: Song): SongRow {
  return { ...song, name: sanitizeText(song.name) };
}

export function createSectionRow(section: Section, songId: string, order: number): SectionRow {
  return {
    ...section,
    songId,
    order,
    label: sanitizeText(section.label),
    lyrics: sanitizeText(section.lyrics),
    bassEnabled: Number(section.bassEnabled),
  };
}

export function createCardRow(card: ChordCard, sectionId: string, order: number): CardRow {
  return { ...card, sectionId, order };
}

/** Rows with the same parent must ascend by `order`. */
export function assembleSongs(
  songRows: readonly SongRow[],
  sectionRows: readonly SectionRow[],
  cardRows: readonly CardRow[],
): Song[] {
  const songsById = new Map<string, Song>(
    songRows.map((row) => [row.id, { ...row, sections: [] }]),
  );
  const sectionsById = new Map<string, Section>();
  for (const row of sectionRows) {
    const section = parseSectionRow(row);
    sectionsById.set(section.id, section);
    songsById.get(row.songId)?.sections.push(section);
  }
  for (const row of cardRows) {
    sectionsById.get(row.sectionId)?.cards.push(parseCardRow(row));
  }
  return [...songsById.values()];
}

function parseSectionRow(row: SectionRow): Section {
  const { id, kind, label, lyrics, drumPresetId, bassPattern } = row;
  const bassEnabled = row.bassEnabled === 1;
  return { id, kind, label, lyrics, drumPresetId, bassEnabled, bassPattern, cards: [] };
}

function parseCardRow({
  id,
  voicingId,
  beats,
  feelMode,
  strumFeelId,
  velocity,
}: CardRow): ChordCard {
  return { id, voicingId, beats, feelMode, strumFeelId, velocity };
}
