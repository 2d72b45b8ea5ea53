import { MAX_TAIL_MS, type AudioTimeline, type TimelineNote } from './timeline';
import { getVoiceFrameCount, type Voice } from './voices';
import { FRAMES_PER_MS } from './wav';
import { getEndTick } from '../utils/tickRanges';

export interface BarPlan {
  /** Timed from the bar's start, so that repeats of a bar have equal voices. */
  voices: Voice[];
  /** The bar's exact length rounded up. */
  mixFrameCount: number;
  /** From the bar's rounded start to the next bar's, so that rounding never accumulates. */
  outputFrameCount: number;
}

export function getFrameAtTick(timeline: AudioTimeline, tick: number): number {
  return Math.round(tick * timeline.msPerTick * FRAMES_PER_MS);
}

function createVoice(timeline: AudioTimeline, event: TimelineNote, barStartTick: number): Voice {
  return {
    setName: event.setName,
    note: event.note,
    velocity: event.velocity,
    startFrame: getFrameAtTick(timeline, event.startTick - barStartTick),
    frameCount: getVoiceFrameCount(event.setName, event.durationTicks * timeline.msPerTick),
  };
}

/** Yields each bar with the voices that can overlap it, in one pass over the notes. */
export function* planBars(timeline: AudioTimeline): Generator<BarPlan> {
  const { notes, msPerTick } = timeline;
  let activeNotes: TimelineNote[] = [];
  let noteIndex = 0;
  for (const { startTick, durationTicks } of timeline.bars) {
    const endTick = startTick + durationTicks;
    while (noteIndex < notes.length && notes[noteIndex].startTick < endTick) {
      activeNotes.push(notes[noteIndex++]);
    }
    const minNoteEndTick = startTick - MAX_TAIL_MS / msPerTick;
    activeNotes = activeNotes.filter((event) => getEndTick(event) > minNoteEndTick);
    yield {
      voices: activeNotes.map((event) => createVoice(timeline, event, startTick)),
      mixFrameCount: Math.ceil(durationTicks * msPerTick * FRAMES_PER_MS),
      outputFrameCount: getFrameAtTick(timeline, endTick) - getFrameAtTick(timeline, startTick),
    };
  }
}
