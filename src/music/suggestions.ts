import { rankNextChords } from './prediction/predictors';
import { decodeTriad, encodeProgression, type Triad } from './prediction/triads';
import { TRANSITION_MODEL } from '../seed/chordTransitions';

export type { Triad };

const DEFAULT_FIRST_CHORD: Triad = { root: 0, quality: 'major' };

function rankTriads(previousChords: readonly Triad[]): Triad[] {
  if (previousChords.length === 0) {
    return [DEFAULT_FIRST_CHORD, ...rankTriads([DEFAULT_FIRST_CHORD])];
  }
  return rankNextChords(encodeProgression(previousChords), TRANSITION_MODEL.nextChord).map(
    decodeTriad,
  );
}

/**
 * Most probable first, and never the last of `previousChords`. Without previous chords, the result
 * is C major and the chords that follow it best.
 */
export function suggestNextChords(
  previousChords: readonly Triad[],
  suggestionCount: number,
): Triad[] {
  return rankTriads(previousChords).slice(0, Math.max(0, suggestionCount));
}
