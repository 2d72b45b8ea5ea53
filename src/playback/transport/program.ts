import { limitToFileDuration } from '../../audio/timeline';
import type { Arrangement, TickRange } from '../../types/arrangement';
import { clampToRange } from '../../utils/numbers';
import { getEndTick } from '../../utils/tickRanges';

export interface ProgramRequest {
  arrangement: Arrangement;
  /** Null, or a section that the arrangement lacks, plays to the end of the song. */
  loopSectionId: string | null;
  /** False runs MIDI and the playhead over a silent clip. */
  isAudible: boolean;
}

/** The part of an arrangement that one player plays. */
export interface Program extends ProgramRequest {
  range: TickRange;
  isLooping: boolean;
  /** The file duration limit cut `range` short. Such a program does not loop. */
  isTruncated: boolean;
}

function limitRange({ arrangement, isAudible }: ProgramRequest, range: TickRange): TickRange {
  return isAudible ? limitToFileDuration(arrangement, range) : range;
}

export function createProgram(request: ProgramRequest, songTick: number): Program {
  const { arrangement, loopSectionId } = request;
  const section = arrangement.sections.find(({ sectionId }) => sectionId === loopSectionId);
  if (section && limitRange(request, section).durationTicks === section.durationTicks) {
    return { ...request, range: section, isLooping: true, isTruncated: false };
  }
  const startTick = clampToRange(songTick, { min: 0, max: arrangement.durationTicks });
  const durationTicks = arrangement.durationTicks - startTick;
  const range = limitRange(request, { startTick, durationTicks });
  return { ...request, range, isLooping: false, isTruncated: range.durationTicks < durationTicks };
}

/** Where `program` starts when asked for `songTick`. A tick outside a loop gives the loop's start. */
export function getEntryTick({ range, isLooping }: Program, songTick: number): number {
  const endTick = getEndTick(range);
  if (isLooping && songTick >= endTick) return range.startTick;
  return clampToRange(songTick, { min: range.startTick, max: endTick });
}

/** Compares by value, because an edit to the lyrics or the song's name gives an equal arrangement. */
export function areRequestsEqual(left: ProgramRequest, right: ProgramRequest): boolean {
  return (
    left.isAudible === right.isAudible &&
    left.loopSectionId === right.loopSectionId &&
    (left.arrangement === right.arrangement ||
      JSON.stringify(left.arrangement) === JSON.stringify(right.arrangement))
  );
}
