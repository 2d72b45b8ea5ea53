import { findBestPath } from './findBestPath';
import { SEMITONES_PER_OCTAVE } from '../../../music/notes';
import { listIndexes } from '../../../utils/numbers';
import type { MidiNote } from '../../midi/midiFile';
import { getMaxEndTick, getMinStartTick } from '../noteStatistics';

const PHASE_BIN_COUNT = 48;
/** Onsets this many bins from a phase still support it, which absorbs human timing. */
const PHASE_TOLERANCE_BINS = 3;
const MAX_ACCENT_BEATS = 2;
/** Onsets on the file's own beats count extra, so that syncopation does not move a correct grid. */
const FILE_GRID_WEIGHT = 2;
const WINDOW_BEATS = 4;
/** The evidence that a change of phase needs, in windows whose accents all have the new phase. */
const PHASE_CHANGE_PENALTY = 4;

/** From `tick` on, the music's beats are `phase` (0-1) of a beat after the file's beats. */
interface BeatPhase {
  tick: number;
  phase: number;
}

/** Finds where long and low notes, which mark beats, start. The result ascends by `tick`. */
export function estimateBeatPhases(notes: readonly MidiNote[], ticksPerBeat: number): BeatPhase[] {
  const startTick = getMinStartTick(notes);
  const windows = measureAccents(notes, startTick, ticksPerBeat);
  // In a sequenced file, a passage off the beats is syncopation and not drift.
  if (isOnFileGrid(windows)) return [{ tick: startTick, phase: 0 }];

  const scores = windows.map((accents) => normalizeScores(smoothAccents(accents)));
  const changePenalties = windows.map(() => PHASE_CHANGE_PENALTY);
  return findBestPath(scores, changePenalties).map(({ startIndex, stateIndex }) => ({
    tick: startTick + startIndex * WINDOW_BEATS * ticksPerBeat,
    phase: stateIndex / PHASE_BIN_COUNT,
  }));
}

/** Returns, for each window of WINDOW_BEATS from `startTick`, the accent in each phase bin. */
function measureAccents(
  notes: readonly MidiNote[],
  startTick: number,
  ticksPerBeat: number,
): number[][] {
  const windowTicks = WINDOW_BEATS * ticksPerBeat;
  const windowCount = Math.floor((getMaxEndTick(notes) - startTick) / windowTicks) + 1;
  const windows = listIndexes(windowCount).map(() => new Array<number>(PHASE_BIN_COUNT).fill(0));
  for (const { startTick: onsetTick, durationTicks, note } of notes) {
    const accents = windows[Math.floor((onsetTick - startTick) / windowTicks)];
    const binIndex = Math.round((onsetTick / ticksPerBeat) * PHASE_BIN_COUNT) % PHASE_BIN_COUNT;
    const durationBeats = Math.min(durationTicks / ticksPerBeat, MAX_ACCENT_BEATS);
    accents[binIndex] += durationBeats / 2 ** (note / SEMITONES_PER_OCTAVE);
  }
  return windows;
}

function isOnFileGrid(windows: readonly number[][]): boolean {
  const totalAccents = listIndexes(PHASE_BIN_COUNT).map((binIndex) =>
    windows.reduce((total, accents) => total + accents[binIndex], 0),
  );
  totalAccents[0] *= FILE_GRID_WEIGHT;
  const scores = smoothAccents(totalAccents);
  return scores[0] === Math.max(...scores);
}

function smoothAccents(accents: readonly number[]): number[] {
  return accents.map((_, binIndex) => {
    let total = 0;
    for (let offset = -PHASE_TOLERANCE_BINS; offset <= PHASE_TOLERANCE_BINS; offset++) {
      const weight = PHASE_TOLERANCE_BINS + 1 - Math.abs(offset);
      total += weight * accents[(binIndex + offset + PHASE_BIN_COUNT) % PHASE_BIN_COUNT];
    }
    return total;
  });
}

/** Scales the highest score to 1. */
function normalizeScores(scores: number[]): number[] {
  const maxScore = Math.max(...scores);
  return maxScore > 0 ? scores.map((score) => score / maxScore) : scores;
}
