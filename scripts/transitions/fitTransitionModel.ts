import { classifySections, type CorpusSection, type CorpusSong } from './progressionCorpus';
import { fitWeights, type TrainingExample } from './softmaxRegression';
import {
  getNextChordFeatures,
  NEXT_CHORD_TABLE_SHAPES,
} from '../../src/music/prediction/nextChordFeatures';
import { getTonicFeatures, TONIC_TABLE_SHAPES } from '../../src/music/prediction/tonicFeatures';
import type { TransitionModel } from '../../src/types/transitions';
import { listIntegers } from '../../src/utils/numbers';

const NEXT_CHORD_SCHEDULE = { epochCount: 2, learningRate: 0.1 };
const TONIC_SCHEDULE = { epochCount: 3, learningRate: 0.05 };

// Later chords mostly repeat earlier ones, so they are subsampled.
const FULLY_SAMPLED_CHORD_COUNT = 32;
const LATE_CHORD_SAMPLING_INTERVAL = 5;

/** The key is shown for a short sketch as well as for a finished song. */
const TONIC_PREFIX_LENGTHS = [4, 8, 32];
/** A sketch can start at any section, so the second and third sections are examples too. */
const TONIC_SECTION_COUNT = 3;
const TONIC_SECTION_PREFIX_LENGTH = 8;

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

function createTonicExample(
  sections: readonly CorpusSection[],
  chordCount: number,
  tonic: number,
): TrainingExample {
  const progression = classifySections(sections).slice(0, chordCount);
  return { getFeaturesByCandidate: () => getTonicFeatures(progression), expectedCandidate: tonic };
}

function listTonicExamples({ sections, tonic }: CorpusSong): TrainingExample[] {
  const songExamples = TONIC_PREFIX_LENGTHS.map((length) =>
    createTonicExample(sections, length, tonic),
  );
  const sectionExamples = sections
    .slice(1, TONIC_SECTION_COUNT)
    .map((section, index) =>
      createTonicExample(sections.slice(index + 1), TONIC_SECTION_PREFIX_LENGTH, section.tonic),
    );
  return [...songExamples, ...sectionExamples];
}

export function fitTransitionModel(songs: readonly CorpusSong[]): TransitionModel {
  return {
    nextChord: fitWeights(
      songs.flatMap(listNextChordExamples),
      NEXT_CHORD_TABLE_SHAPES,
      NEXT_CHORD_SCHEDULE,
    ),
    tonic: fitWeights(songs.flatMap(listTonicExamples), TONIC_TABLE_SHAPES, TONIC_SCHEDULE),
  };
}
