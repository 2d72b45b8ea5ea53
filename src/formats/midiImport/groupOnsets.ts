import { listCountedAdjustment } from '../importedFile';
import { getMaxEndTick, getMeanVelocity } from './noteStatistics';
import type { ChordSequence } from './songCandidate';
import { getMicrosecondsAtTick, type TempoMap } from './tempoMap';
import type { ImportTimeline } from './timeline';
import type { MidiNote } from '../midi/midiFile';

const ONSET_WINDOW_MICROSECONDS = 30_000;

interface OnsetSequence extends ChordSequence {
  /** The file is one track of block chords, a beat or more apart after rounding. */
  isChordFile: boolean;
}

/** Makes one chord of each group of notes that start together. It lasts until the next group. */
export function groupOnsets({ noteTracks, tempoMap, ticksPerBeat }: ImportTimeline): OnsetSequence {
  const groups = listOnsetGroups(noteTracks, tempoMap);
  const onsetTicks = groups.map(getOnsetTick);

  // Rounding the boundaries instead of the lengths keeps the total length.
  const boundaryBeats = [...onsetTicks, getMaxEndTick(groups[groups.length - 1])].map((tick) =>
    Math.round((tick - onsetTicks[0]) / ticksPerBeat),
  );
  const beatCounts = groups.map((_, index) => boundaryBeats[index + 1] - boundaryBeats[index]);
  const shortGroupCount = beatCounts.filter((beatCount) => beatCount === 0).length;

  return {
    spans: groups.map((group, index) => ({
      notes: group.map(({ note }) => note),
      beats: Math.max(1, beatCounts[index]),
      velocity: getMeanVelocity(group),
      sourceTick: onsetTicks[index],
    })),
    adjustments: listCountedAdjustment('shortChordsLengthened', shortGroupCount),
    isChordFile:
      noteTracks.length === 1 && groups.every(isChord) && !beatCounts.slice(0, -1).includes(0),
  };
}

/** Groups the notes of each track, then merges the groups that start together. */
function listOnsetGroups(noteTracks: readonly MidiNote[][], tempoMap: TempoMap): MidiNote[][] {
  const trackGroups = noteTracks
    .flatMap((notes) => groupByOnset(notes, (note) => note.startTick, tempoMap))
    .sort((first, second) => getOnsetTick(first) - getOnsetTick(second));
  return groupByOnset(trackGroups, getOnsetTick, tempoMap).map((groups) => groups.flat());
}

/** `items` ascend by tick. The window is counted from the first item of a group. */
function groupByOnset<Item>(
  items: readonly Item[],
  getTick: (item: Item) => number,
  tempoMap: TempoMap,
): Item[][] {
  const groups: Item[][] = [];
  let groupMicroseconds = -Infinity;
  for (const item of items) {
    const microseconds = getMicrosecondsAtTick(tempoMap, getTick(item));
    if (Math.round(microseconds - groupMicroseconds) <= ONSET_WINDOW_MICROSECONDS) {
      groups[groups.length - 1].push(item);
    } else {
      groups.push([item]);
      groupMicroseconds = microseconds;
    }
  }
  return groups;
}

function getOnsetTick(group: readonly MidiNote[]): number {
  return group[0].startTick;
}

function isChord(group: readonly MidiNote[]): boolean {
  return group.some(({ note }) => note !== group[0].note);
}
