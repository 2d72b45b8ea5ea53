import type { CorpusSong } from './progressionCorpus';
import { fitWeights, type TrainingExample } from './softmaxRegression';
import {
  getNextChordFeatures,
  NEXT_CHORD_TABLE_SHAPES,
} from '../../src/music/prediction/nextChordFeatures';
import { getTonicFeatures, TONIC_TABLE_SHAPES } from '../../src/music/prediction/tonicFeatures';
import type { TransitionModel } from '../../src/types/transitions';
import { listIntegers } from '../../src/utils/numbers';

const NEXT_CHORD_EPOCH_COUNT = 2;
const TONIC_EPOCH_COUNT = 4;

// Later chords mostly repeat earlier ones, so they are subsampled.
const FULLY_SAMPLED_CHORD_COUNT = 32;
const LATE_CHORD_SAMPLING_INTERVAL = 5;

/** The key is shown for a short sketch as well as for a finished song. */
const TONIC_PREFIX_LENGTHS = [4, 8, 32, Infinity];

function listNextChordExamples({ progression }: CorpusSong): TrainingExample[] {
  return listIntegers({ min: 1, max: progression.length - 1 })
    .filter(
      (index) => index < FULLY_SAMPLED_CHORD_COUNT || index % LATE_CHORD_SAMPLING_INTERVAL === 0,
    )
    .map((index) => ({
      getFeaturesByCandidate: () => getNextChordFeatures(progression.slice(0, index)),
      expectedCandidate: progression[index],
    }));
}

function listTonicExamples({ progression, tonic }: CorpusSong): TrainingExample[] {
  return TONIC_PREFIX_LENGTHS.map((length) => ({
    getFeaturesByCandidate: () => getTonicFeatures(progression.slice(0, length)),
    expectedCandidate: tonic,
  }));
}

export function fitTransitionModel(songs: readonly CorpusSong[]): TransitionModel {
  return {
    nextChord: fitWeights(
      songs.flatMap(listNextChordExamples),
      NEXT_CHORD_TABLE_SHAPES,
      NEXT_CHORD_EPOCH_COUNT,
    ),
    tonic: fitWeights(songs.flatMap(listTonicExamples), TONIC_TABLE_SHAPES, TONIC_EPOCH_COUNT),
  };
}
