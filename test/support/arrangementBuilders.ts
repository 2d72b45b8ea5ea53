import { buildCard, buildSection, buildSong } from './songBuilders';
import { arrangeSong } from '../../src/music/arrangement/arrangeSong';
import { FACTORY_VOICINGS_BY_ID } from '../../src/seed/factoryVoicings';
import type { Arrangement, NoteEvent, TickRange } from '../../src/types/arrangement';
import type { ChordCard, Song } from '../../src/types/song';
import { listIndexes } from '../../src/utils/numbers';

/** Defaults to a quarter note on middle C at tick 0. */
export function buildNoteEvent(overrides: Partial<NoteEvent> = {}): NoteEvent {
  return { note: 60, velocity: 90, startTick: 0, durationTicks: 480, ...overrides };
}

/** `barCount` bars that contain exactly the notes in `parts`. */
export function arrangeNotes(
  barCount: number,
  parts: Partial<Arrangement['parts']>,
  songOverrides: Partial<Song> = {},
): Arrangement {
  const song = buildSong(songOverrides);
  const cards = listIndexes(barCount).map(() =>
    buildCard({ voicingId: null, beats: song.timeSigNum }),
  );
  const rests = arrangeSong({ ...song, sections: [buildSection({ cards })] }, new Map());
  return { ...rests, parts: { ...rests.parts, ...parts } };
}

/** One section of `cards` with bass and the Pop drums. */
export function arrangeWithBassAndDrums(
  cards: Partial<ChordCard>[],
  songOverrides: Partial<Song> = {},
): Arrangement {
  const section = buildSection({
    cards: cards.map(buildCard),
    drumPresetId: 'pop',
    bassEnabled: true,
  });
  return arrangeSong(buildSong({ ...songOverrides, sections: [section] }), FACTORY_VOICINGS_BY_ID);
}

export function getFullRange({ durationTicks }: Arrangement): TickRange {
  return { startTick: 0, durationTicks };
}
