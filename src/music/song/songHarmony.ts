import { listSongVoicings } from './songVoicings';
import type { Song } from '../../types/song';
import type { Voicing, VoicingsById } from '../../types/voicing';
import { detectKey, type MusicalKey } from '../keyDetection';

/** A chord sequence and its key. */
export interface Harmony {
  /** In playing order, without rests. */
  voicings: readonly Voicing[];
  /** Null when there are no voicings. */
  key: MusicalKey | null;
}

export const EMPTY_HARMONY: Harmony = { voicings: [], key: null };

export function createHarmony(voicings: readonly Voicing[]): Harmony {
  return { voicings, key: detectKey(voicings) };
}

/** Returns `harmony` itself when `song` still has the same voicings in the same order. */
export function updateHarmony(harmony: Harmony, song: Song, voicingsById: VoicingsById): Harmony {
  const voicings = listSongVoicings(song, voicingsById);
  const isUnchanged =
    voicings.length === harmony.voicings.length &&
    voicings.every((voicing, index) => voicing === harmony.voicings[index]);
  return isUnchanged ? harmony : createHarmony(voicings);
}
