import type { ImportedPreset, ImportedSong } from './importedFile';
import { createCustomVoicing, resolveVoicings } from '../music/customVoicings';
import { createCard, createSection, createSong } from '../music/song/songRecords';
import type { Song } from '../types/song';
import type { Voicing, VoicingsById } from '../types/voicing';
import { getChordKey } from './presets/readPreset';

/** Block starts all notes together, as an imported chord's notes do. */
const IMPORT_STRUM_FEEL_ID = 'block';

/** Returns a new song with one section "A", and the custom voicings to save with it. */
export function createSongFromImport(
  { name, tempo, timeSigNum, timeSigDen, cards }: ImportedSong,
  voicingsById: VoicingsById,
  now: Date,
): { song: Song; newVoicings: Voicing[] } {
  const { voicingIds, newVoicings } = resolveVoicings(cards, voicingsById, now);
  const section = {
    ...createSection('A', []),
    cards: cards.map(({ beats, velocity }, index) =>
      createCard({
        voicingId: voicingIds[index],
        beats,
        velocity,
        strumFeelId: IMPORT_STRUM_FEEL_ID,
      }),
    ),
  };
  return {
    song: { ...createSong(name, now), tempo, timeSigNum, timeSigDen, sections: [section] },
    newVoicings,
  };
}

/** Returns a custom voicing for each chord, unless one with the same name and notes exists. */
export function createVoicingsFromPreset(
  { chords }: ImportedPreset,
  voicingsById: VoicingsById,
  now: Date,
): Voicing[] {
  const customVoicings = Array.from(voicingsById.values()).filter((voicing) => !voicing.isFactory);
  const existingKeys = new Set(customVoicings.map(getChordKey));
  return chords
    .filter((chord) => !existingKeys.has(getChordKey(chord)))
    .map(({ name, notes }) => createCustomVoicing(notes, name, now));
}
