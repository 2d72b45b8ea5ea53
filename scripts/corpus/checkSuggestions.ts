import { predictTonic, rankNextChords } from '../../src/music/prediction/predictors';
import {
  getRelativeTriad,
  transposeTriad,
  TRIAD_INDEXES,
  type TriadIndex,
} from '../../src/music/prediction/triads';
import type { TransitionModel } from '../../src/types/transitions';
import { splitFoldsByArtist } from '../transitions/artistFolds';
import { fitTransitionModel } from '../transitions/fitTransitionModel';
import {
  classifySections,
  type CorpusSection,
  type CorpusSong,
  readCorpusSongs,
} from '../transitions/progressionCorpus';

const FOLD_COUNT = 5;
const SUGGESTION_COUNT = 3;
const PREFIX_CHORD_COUNT = 8;
const INTRO_LABEL_PATTERN = /intro|fadein/;

/** Whether each predictor was correct on one test case. */
interface Outcome {
  model: boolean;
  baseline: boolean;
}

interface SongOutcomes {
  /** One per chord after the first. */
  nextChords: Outcome[];
  tonic: Outcome;
  tonicAfterIntro: Outcome;
}

interface Metric {
  name: string;
  baselineName: string;
  /** Reported, but not a failure when missed. */
  targetPercent: number;
  /** The check fails unless the model exceeds the baseline by more than this. */
  minMarginPoints: number;
  selectOutcomes: (outcomes: SongOutcomes) => Outcome[];
}

const METRICS: Metric[] = [
  {
    name: 'Top-3 next chord, first eight chords',
    baselineName: 'fixed in-key list',
    targetPercent: 80,
    minMarginPoints: 10,
    selectOutcomes: ({ nextChords }) => nextChords.slice(0, PREFIX_CHORD_COUNT - 1),
  },
  {
    name: 'Top-3 next chord, whole songs',
    baselineName: 'fixed in-key list',
    targetPercent: 93,
    minMarginPoints: 25,
    selectOutcomes: ({ nextChords }) => nextChords,
  },
  {
    name: 'Tonic from the first eight chords',
    baselineName: "first chord's root",
    targetPercent: 85,
    minMarginPoints: 0,
    selectOutcomes: ({ tonic }) => [tonic],
  },
  {
    name: 'Tonic from the first eight chords after the intro',
    baselineName: "first chord's root",
    targetPercent: 85,
    minMarginPoints: 0,
    selectOutcomes: ({ tonicAfterIntro }) => [tonicAfterIntro],
  },
];

/** Returns the triads relative to the tonic, most frequent first. */
function fitFixedList(songs: readonly CorpusSong[]): TriadIndex[] {
  const counts = TRIAD_INDEXES.map(() => 0);
  for (const { progression, tonic } of songs) {
    for (const chord of progression) counts[getRelativeTriad(chord, tonic)] += 1;
  }
  return [...TRIAD_INDEXES].sort((left, right) => counts[right] - counts[left]);
}

function evaluateTonic(
  sections: readonly CorpusSection[],
  tonic: number,
  model: TransitionModel,
): Outcome {
  const progression = classifySections(sections).slice(0, PREFIX_CHORD_COUNT);
  return {
    model: predictTonic(progression, model.tonic) === tonic,
    baseline: progression[0].root === tonic,
  };
}

/** Only the baseline is given the song's tonic. */
function evaluateSong(
  { progression, tonic, sections }: CorpusSong,
  model: TransitionModel,
  fixedList: readonly TriadIndex[],
): SongOutcomes {
  const inKeyList = fixedList.map((chord) => transposeTriad(chord, tonic));
  const nextChords = progression.slice(1).map((expectedChord, lastIndex) => {
    const modelRanking = rankNextChords(progression.slice(0, lastIndex + 1), model.nextChord);
    const baselineRanking = inKeyList.filter((chord) => chord !== progression[lastIndex]);
    return {
      model: modelRanking.slice(0, SUGGESTION_COUNT).includes(expectedChord),
      baseline: baselineRanking.slice(0, SUGGESTION_COUNT).includes(expectedChord),
    };
  });
  const mainSections = sections.filter(({ label }) => !INTRO_LABEL_PATTERN.test(label));
  return {
    nextChords,
    tonic: evaluateTonic(sections, tonic, model),
    tonicAfterIntro: evaluateTonic(mainSections, mainSections[0].tonic, model),
  };
}

function crossValidate(songs: readonly CorpusSong[]): SongOutcomes[] {
  const folds = splitFoldsByArtist(songs, FOLD_COUNT);
  return folds.flatMap((testSongs) => {
    const trainingSongs = folds.filter((fold) => fold !== testSongs).flat();
    const model = fitTransitionModel(trainingSongs);
    const fixedList = fitFixedList(trainingSongs);
    return testSongs.map((song) => evaluateSong(song, model, fixedList));
  });
}

function getAccuracyPercent(outcomes: readonly Outcome[], predictor: keyof Outcome): number {
  return (100 * outcomes.filter((outcome) => outcome[predictor]).length) / outcomes.length;
}

function checkMetric(metric: Metric, outcomes: readonly Outcome[]): string[] {
  const { name, baselineName, targetPercent, minMarginPoints } = metric;
  const modelPercent = getAccuracyPercent(outcomes, 'model');
  const baselinePercent = getAccuracyPercent(outcomes, 'baseline');
  const targetStatus = modelPercent >= targetPercent ? 'met' : 'not met';
  console.log(
    `  ${name}: ${modelPercent.toFixed(1)}% of ${outcomes.length} ` +
      `(${baselineName} ${baselinePercent.toFixed(1)}%; target ${targetPercent}% ${targetStatus})`,
  );
  return modelPercent - baselinePercent > minMarginPoints
    ? []
    : [`${name}: the margin over the ${baselineName} is not above ${minMarginPoints} points`];
}

/** Prints the cross-validated accuracy of suggestions and key detection, and returns the failures. */
export function checkSuggestions(corpusDirectory: string): string[] {
  const songs = readCorpusSongs(corpusDirectory);
  console.log(`Suggestions: ${songs.length} songs, ${FOLD_COUNT}-fold cross-validation by artist`);
  const songOutcomes = crossValidate(songs);
  return METRICS.flatMap((metric) =>
    checkMetric(metric, songOutcomes.flatMap(metric.selectOutcomes)),
  );
}
