import { resolveVoicings } from './customVoicings';
import { isMidiNote } from './notes';
import { listSongVoicings, replaceSongVoicings } from './songVoicings';
import type { Song } from '../types/song';
import type { Voicing, VoicingsById } from '../types/voicing';

export interface Transposition {
  song: Song;
  /** Custom voicings that `song` refers to. The caller saves them when the user confirms. */
  newVoicings: Voicing[];
  /** True when the original or the transposed song holds a voicing that is not unlocked. */
  hasLockedVoicing: boolean;
}

/**
 * Returns null when a transposed note would fall outside 0-127. Only unlocked voicings are reused,
 * so a free triad that lands on the notes of a locked voicing gets a free custom copy.
 */
export function transposeSong(
  song: Song,
  semitones: number,
  voicingsById: VoicingsById,
  isVoicingUnlocked: (voicing: Voicing) => boolean,
  now: Date,
): Transposition | null {
  const voicings = listSongVoicings(song, voicingsById);
  const isOriginalUnlocked = voicings.every(isVoicingUnlocked);
  if (semitones === 0) return { song, newVoicings: [], hasLockedVoicing: !isOriginalUnlocked };

  const chords = voicings.map(({ notes }) => ({ notes: notes.map((note) => note + semitones) }));
  if (!chords.every(({ notes }) => notes.every(isMidiNote))) return null;

  const unlockedVoicingsById = new Map(
    Array.from(voicingsById).filter(([, voicing]) => isVoicingUnlocked(voicing)),
  );
  const { voicingIds, newVoicings } = resolveVoicings(chords, unlockedVoicingsById, now);
  return {
    song: replaceSongVoicings(song, voicingIds),
    newVoicings,
    hasLockedVoicing: !isOriginalUnlocked || !newVoicings.every(isVoicingUnlocked),
  };
}
