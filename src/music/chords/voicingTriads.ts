import { getPitchClass, MAJOR_THIRD_SEMITONES, MINOR_THIRD_SEMITONES } from '../notes';
import { getPitchClassSet, hasPitchClass, type PitchClassSet } from './pitchClassSets';
import type { Voicing } from '../../types/voicing';
import { memoize } from '../../utils/memoize';
import type { Triad } from '../prediction/triads';

/** Returns null when `pitchClasses` has no third above `root`. Both thirds read as major (7♯9). */
export function getThirdQuality(
  root: number,
  pitchClasses: PitchClassSet,
): Triad['quality'] | null {
  if (hasPitchClass(pitchClasses, root + MAJOR_THIRD_SEMITONES)) return 'major';
  return hasPitchClass(pitchClasses, root + MINOR_THIRD_SEMITONES) ? 'minor' : null;
}

export function getUsedPitchClasses(voicings: readonly Voicing[]): PitchClassSet {
  return getPitchClassSet(Array.from(new Set(voicings)).flatMap((voicing) => voicing.notes));
}

function reduceToTriad({ root, quality, notes }: Voicing, usedPitchClasses: PitchClassSet): Triad {
  if (quality === 'dim') {
    return { root: getPitchClass(root - MAJOR_THIRD_SEMITONES), quality: 'major' };
  }
  const thirdQuality =
    getThirdQuality(root, getPitchClassSet(notes)) ?? getThirdQuality(root, usedPitchClasses);
  return { root, quality: thirdQuality ?? 'major' };
}

/**
 * Returns one triad per voicing. A diminished chord becomes the dominant that it stands for (Bdim
 * is G), and a chord without a third takes its third from the other voicings.
 */
export function reduceToTriads(voicings: readonly Voicing[]): Triad[] {
  const usedPitchClasses = getUsedPitchClasses(voicings);
  return voicings.map(memoize((voicing) => reduceToTriad(voicing, usedPitchClasses)));
}
