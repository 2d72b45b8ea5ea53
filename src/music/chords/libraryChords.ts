import { PITCH_CLASSES } from '../notes';
import { getPitchClassSet } from './pitchClassSets';
import { FACTORY_VOICINGS } from '../../seed/factoryVoicings';
import type { Voicing } from '../../types/voicing';

const FACTORY_VOICINGS_BY_ROOT = PITCH_CLASSES.map((root) =>
  FACTORY_VOICINGS.filter((voicing) => voicing.root === root),
);

/** Lists the factory voicings on `root` that have exactly the pitch classes of `notes`. */
export function listChordVoicings(root: number, notes: readonly number[]): Voicing[] {
  const pitchClasses = getPitchClassSet(notes);
  return FACTORY_VOICINGS_BY_ROOT[root].filter(
    (voicing) => getPitchClassSet(voicing.notes) === pitchClasses,
  );
}
