import { getPitchClassSet } from './pitchClassSets';
import { FACTORY_VOICINGS } from '../../seed/factoryVoicings';
import type { Voicing } from '../../types/voicing';
import { groupItems } from '../../utils/groupItems';

function getChordKey(root: number, notes: readonly number[]): string {
  return `${root}:${getPitchClassSet(notes)}`;
}

const FACTORY_VOICINGS_BY_CHORD_KEY = groupItems(FACTORY_VOICINGS, ({ root, notes }) =>
  getChordKey(root, notes),
);

/** Lists the factory voicings on `root` that have exactly the pitch classes of `notes`. */
export function listChordVoicings(root: number, notes: readonly number[]): readonly Voicing[] {
  return FACTORY_VOICINGS_BY_CHORD_KEY.get(getChordKey(root, notes)) ?? [];
}
