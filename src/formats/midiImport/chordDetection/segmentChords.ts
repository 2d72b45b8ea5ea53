import type { BeatProfile } from './beatProfiles';
import { findBestPath, type PathSegment } from './findBestPath';
import { scoreTriads } from './scoreTriads';
import type { Meter } from '../../../types/song';

/** The evidence that a change needs, in chord tones that sound for a quarter note. */
const CHANGE_PENALTY = 0.6;
/** The fraction by which the penalty falls on a usual beat for a change, and rises on others. */
const METRICAL_WEIGHT = 0.6;
const METRICAL_RADIUS_BARS = 4;

/**
 * Splits the beats into runs of one triad, where `stateIndex` indexes TRIAD_TEMPLATES.
 *
 * A file's bar lines are often not where the music has them. So a first pass finds the beats of the
 * bar on which chords tend to change, and a second pass prefers those beats.
 */
export function segmentChords(profiles: readonly BeatProfile[], meter: Meter): PathSegment[] {
  const scores = scoreTriads(profiles);
  const beatsPerQuarter = meter.timeSigDen / 4;
  // A chord lasts through a silence.
  const uniformPenalties = profiles.map(({ chroma }) =>
    chroma.some((value) => value > 0) ? CHANGE_PENALTY * beatsPerQuarter : Infinity,
  );
  const changeIndexes = new Set(
    findBestPath(scores, uniformPenalties).map((segment) => segment.startIndex),
  );

  const metricalPenalties = uniformPenalties.map((penalty, beatIndex) => {
    const changeRate = getChangeRate(changeIndexes, beatIndex, meter.timeSigNum, profiles.length);
    return penalty * (1 + METRICAL_WEIGHT * (1 - 2 * changeRate));
  });
  return findBestPath(scores, metricalPenalties);
}

/** The fraction of the bars around `beatIndex` that have a change on the same beat of the bar. */
function getChangeRate(
  changeIndexes: ReadonlySet<number>,
  beatIndex: number,
  beatsPerBar: number,
  beatCount: number,
): number {
  let barCount = 0;
  let changeCount = 0;
  for (let barOffset = -METRICAL_RADIUS_BARS; barOffset <= METRICAL_RADIUS_BARS; barOffset++) {
    const index = beatIndex + barOffset * beatsPerBar;
    if (index >= 0 && index < beatCount) barCount++;
    if (changeIndexes.has(index)) changeCount++;
  }
  return changeCount / barCount;
}
