import type { ChordCard, Section, Song } from '../../src/types/song';
import { createId } from '../../src/utils/createId';

/** Defaults to one 4/4 bar of C major (60, 64, 67) as a block chord. */
export function buildCard(overrides: Partial<ChordCard> = {}): ChordCard {
  return {
    id: createId(),
    voicingId: 'c-major-close',
    beats: 4,
    feelMode: 'Strum',
    strumFeelId: 'block',
    velocity: 90,
    ...overrides,
  };
}

/** Defaults to section "A" with one default card, without drums or bass. */
export function buildSection(overrides: Partial<Section> = {}): Section {
  return {
    id: createId(),
    kind: 'A',
    label: overrides.kind ?? 'A',
    lyrics: '',
    drumPresetId: null,
    bassEnabled: false,
    bassPattern: 'root',
    cards: [buildCard()],
    ...overrides,
  };
}

/** Defaults to 120 BPM in 4/4 with one default section. */
export function buildSong(overrides: Partial<Song> = {}): Song {
  return {
    id: createId(),
    name: 'Test song',
    tempo: 120,
    timeSigNum: 4,
    timeSigDen: 4,
    instrument: 'piano',
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    sections: [buildSection()],
    ...overrides,
  };
}

/** A song with one section that holds a card for each entry of `cardOverrides`. */
export function buildSongWithCards(
  cardOverrides: readonly Partial<ChordCard>[],
  songOverrides: Partial<Song> = {},
  sectionOverrides: Partial<Section> = {},
): Song {
  const section = buildSection({ cards: cardOverrides.map(buildCard), ...sectionOverrides });
  return buildSong({ sections: [section], ...songOverrides });
}
