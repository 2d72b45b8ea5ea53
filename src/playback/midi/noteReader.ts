import { TICKS_PER_PULSE } from './clockSender';
import { TICKS_PER_QUARTER } from '../../music/timing';
import { PARTS, type Part } from '../../types/arrangement';
import { CARD_BEATS_RANGE } from '../../types/limits';
import { findFirstIndexFrom, getEndTick } from '../../utils/tickRanges';
import type { TransportTimeline } from '../transport/transportTimeline';

/** No note outlasts its card. */
const MAX_NOTE_DURATION_TICKS = CARD_BEATS_RANGE.max * TICKS_PER_QUARTER;

export interface NoteMessage {
  type: 'noteOn' | 'noteOff';
  /** Transport tick. */
  tick: number;
  part: Part;
  note: number;
  velocity: number;
}

/** Reads a timeline's notes in consecutive pulses, pairing every note-on with a note-off. */
interface NoteReader {
  /** The messages of the pulse that starts at `tick`, in sending order. */
  readPulse(tick: number): NoteMessage[];
  /** Note-offs at `tick` for every note that is still sounding. */
  endNotes(tick: number): NoteMessage[];
}

function compareMessages(left: NoteMessage, right: NoteMessage): number {
  return left.tick - right.tick || Number(left.type === 'noteOn') - Number(right.type === 'noteOn');
}

/** Chord and bass notes that are in progress at `firstTick` or at a segment start are restarted. */
export function createNoteReader(timeline: TransportTimeline, firstTick: number): NoteReader {
  let pendingMessages: NoteMessage[] = [];

  function endNotes(tick: number): NoteMessage[] {
    return pendingMessages.splice(0).map((noteOff) => ({ ...noteOff, tick }));
  }

  function enqueueNotes(part: Part, tick: number, lookBackTicks: number): void {
    const events = timeline.getSegment(tick).program.arrangement.parts[part];
    const songTick = timeline.getSongTick(tick);
    const startIndex = findFirstIndexFrom(events, songTick - lookBackTicks);
    const endIndex = findFirstIndexFrom(events, songTick + TICKS_PER_PULSE);
    for (const event of events.slice(startIndex, endIndex)) {
      const onTick = tick + Math.max(event.startTick - songTick, 0);
      const offTick = tick + getEndTick(event) - songTick;
      if (offTick <= onTick) continue;
      const { note, velocity } = event;
      pendingMessages.push(
        { type: 'noteOn', tick: onTick, part, note, velocity },
        { type: 'noteOff', tick: offTick, part, note, velocity },
      );
    }
  }

  return {
    readPulse(tick) {
      const isRestart = tick === firstTick || tick === timeline.getSegment(tick).startTick;
      if (isRestart) pendingMessages = endNotes(tick);
      for (const part of PARTS) {
        enqueueNotes(part, tick, isRestart && part !== 'drums' ? MAX_NOTE_DURATION_TICKS : 0);
      }
      const endTick = tick + TICKS_PER_PULSE;
      const dueMessages = pendingMessages.filter((message) => message.tick < endTick);
      pendingMessages = pendingMessages.filter((message) => message.tick >= endTick);
      return dueMessages.sort(compareMessages);
    },
    endNotes,
  };
}
