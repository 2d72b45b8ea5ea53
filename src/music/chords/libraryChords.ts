import { getPitchClassSet } from './pitchClassSets';
import { FACTORY_VOICINGS } from '../../seed/factoryVoicings';
import type { Voicing } from '../../types/voicing';

function getChordKey(root: number, notes: readonly number[]): string {
  return `${root}:${getPitchClassSet(notes)}`;
}

function groupVoicingsByChord(voicings: readonly Voicing[]): Map<string, Voicing[]> {
  const voicingsByChordKey = new Map<string, Voicing[]>();
  for (const voicing of voicings) {
    const chordKey = getChordKey(voicing.root, voicing.notes);
    voicingsByChordKey.set(chordKey, [...(voicingsByChordKey.get(chordKey) ?? []), voicing]);
  }
  return voicingsByChordKey;
}

const FACTORY_VOICINGS_BY_CHORD_KEY = groupVoicingsByChord(FACTORY_VOICINGS);

/** Lists the factory voicings on `root` that have exactly the pitch classes of `notes`. */
export function listChordVoicings(root: number, notes: readonly number[]): readonly Voicing[] {
  return FACTORY_VOICINGS_BY_CHORD_KEY.get(getChordKey(root, notes)) ?? [];
}
