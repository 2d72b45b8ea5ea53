import { resolveVoicings } from '../customVoicings';
import { isMidiNote, SEMITONES_PER_OCTAVE } from '../notes';
import { listSongVoicings, replaceSongVoicings } from './songVoicings';
import { type IntegerRange, MIDI_NOTE_RANGE } from '../../types/limits';
import type { Song } from '../../types/song';
import type { Voicing, VoicingsById } from '../../types/voicing';

export interface Transposition {
  song: Song;
  /** Custom voicings that `song` refers to. The caller saves them when the user confirms. */
  newVoicings: Voicing[];
  /** The given voicings and `newVoicings`, for a preview of `song`. */
  voicingsById: VoicingsById;
  /** True when the original or the transposed song holds a voicing that is not unlocked. */
  hasLockedVoicing: boolean;
}

/**
 * Throws a RangeError when a note would fall outside 0-127. Only unlocked voicings are reused,
 * so a free triad that lands on the notes of a locked voicing gets a free custom copy.
 */
export function transposeSong(
  song: Song,
  semitones: number,
  voicingsById: VoicingsById,
  isVoicingUnlocked: (voicing: Voicing) => boolean,
  now: Date,
): Transposition {
  const voicings = listSongVoicings(song, voicingsById);
  const isOriginalUnlocked = voicings.every(isVoicingUnlocked);
  if (semitones === 0) {
    return { song, newVoicings: [], voicingsById, hasLockedVoicing: !isOriginalUnlocked };
  }

  const chords = voicings.map(({ notes }) => ({ notes: notes.map((note) => note + semitones) }));
  if (!chords.every(({ notes }) => notes.every(isMidiNote))) {
    throw new RangeError(`semitones ${semitones} moves a note outside 0-127`);
  }

  const unlockedVoicingsById = new Map(
    Array.from(voicingsById).filter(([, voicing]) => isVoicingUnlocked(voicing)),
  );
  const { voicingIds, newVoicings } = resolveVoicings(chords, unlockedVoicingsById, now);
  const newEntries = newVoicings.map((voicing) => [voicing.id, voicing] as const);
  return {
    song: replaceSongVoicings(song, voicingIds),
    newVoicings,
    voicingsById: new Map([...voicingsById, ...newEntries]),
    hasLockedVoicing: !isOriginalUnlocked || !newVoicings.every(isVoicingUnlocked),
  };
}

/** The transpositions of up to an octave that keep every note of `voicings` within 0-127. */
export function getSemitoneRange(voicings: readonly Pick<Voicing, 'notes'>[]): IntegerRange {
  const usedNotes = new Set(voicings.flatMap(({ notes }) => notes));
  return {
    min: Math.max(-SEMITONES_PER_OCTAVE, MIDI_NOTE_RANGE.min - Math.min(...usedNotes)),
    max: Math.min(SEMITONES_PER_OCTAVE, MIDI_NOTE_RANGE.max - Math.max(...usedNotes)),
  };
}
