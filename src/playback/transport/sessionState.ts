import type { AudioSource, SourceContext } from './audioSource';
import type { Segment, TransportTimeline } from './transportTimeline';
import type { MidiScheduler } from '../midi/midiScheduler';

/** The mutable state of a session whose first player has started. */
export interface SessionState extends SourceContext {
  timeline: TransportTimeline;
  midiScheduler: MidiScheduler;
  source: AudioSource;
  /** The last measured time from a `play` call to its sound. */
  startLatencyMs: number;
  /** True from a handover's commit until the new player's start has been measured. */
  isSwitchingSource: boolean;
}

/** Changes the timeline and the queued MIDI together. */
export function commitSegment({ timeline, midiScheduler }: SessionState, segment: Segment): void {
  timeline.appendSegment(segment);
  midiScheduler.rescheduleFrom(segment.startTick);
}
