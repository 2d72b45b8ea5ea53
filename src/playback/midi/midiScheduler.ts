import { createClockSender, TICKS_PER_PULSE } from './clockSender';
import { getDestination, listClockOutputIds, type MidiRouting } from './midiRouting';
import { createNoteReader, type NoteMessage } from './noteReader';
import type { Clock } from '../../services/audio/clock';
import type { MidiSender } from '../../services/midi/midiOut';
import type { TransportTimeline } from '../transport/transportTimeline';

const LOOKAHEAD_MS = 12_000;
/** A pulse that is due sooner may be sent before a cancellation reaches the native queue. */
const CANCEL_LEAD_MS = 10;
/** Less than one tick at the highest tempo, so that it never delays an on-time pulse. */
const MIN_PULSE_GAP_MS = 0.5;
/** After a stall that outlasts the lookahead, notes this overdue are dropped. */
const MAX_NOTE_DELAY_MS = 1000;

/** Queues a timeline's notes and clock ahead of time, one clock pulse after another. */
export interface MidiScheduler {
  fillQueue(): void;
  /** Replaces the queued messages from transport tick `tick`, after the timeline changed there. */
  rescheduleFrom(tick: number): void;
  /** How long before a tick sounds `rescheduleFrom` must be called for it. */
  getLeadMs(): number;
  setRouting(routing: MidiRouting): void;
  /** Drops the queued messages, ends the sounding notes and sends Stop. */
  stop(): void;
}

interface MidiSchedulerOptions {
  midiOut: MidiSender;
  clock: Clock;
  timeline: TransportTimeline;
  initialRouting: MidiRouting;
}

export function createMidiScheduler(options: MidiSchedulerOptions): MidiScheduler {
  const { midiOut, clock, timeline } = options;
  const clockSender = createClockSender(midiOut);
  const queuedPulses: { tick: number; timestampMs: number }[] = [];
  let routing = options.initialRouting;
  let noteReader = createNoteReader(timeline, 0);
  let nextTick = 0;
  // Never decreases: when the timeline moves earlier, intervals shrink and no pulse is lost.
  let minTimestampMs = -Infinity;
  let stopTimestampMs = Infinity;

  clockSender.setOutputs(listClockOutputIds(routing), 0);

  function getTimestampMs(tick: number): number {
    return Math.max(timeline.getTimeMs(tick) + routing.offsetMs, minTimestampMs);
  }

  function sendNote({ type, tick, part, note, velocity }: NoteMessage): void {
    const timestampMs = getTimestampMs(tick);
    minTimestampMs = timestampMs;
    if (type === 'noteOn' && clock.getTimeMs() - timestampMs > MAX_NOTE_DELAY_MS) return;
    for (const output of routing.outputs) {
      const destination = getDestination(output, part);
      if (type === 'noteOn') midiOut.noteOn(destination, note, velocity, timestampMs);
      else midiOut.noteOff(destination, note, timestampMs);
    }
  }

  function queuePulse(tick: number): void {
    const timestampMs = getTimestampMs(tick);
    minTimestampMs = timestampMs;
    queuedPulses.push({ tick, timestampMs });
    if (tick < timeline.getEndTick()) {
      clockSender.sendPulse(tick, timeline.getSongTick(tick), timestampMs);
      noteReader.readPulse(tick).forEach(sendNote);
    } else {
      noteReader.endNotes(tick).forEach(sendNote);
      clockSender.sendStop(timestampMs);
      stopTimestampMs = timestampMs;
    }
    minTimestampMs += MIN_PULSE_GAP_MS;
  }

  function fillQueue(): void {
    const nowMs = clock.getTimeMs();
    while (queuedPulses.length > 0 && queuedPulses[0].timestampMs < nowMs) queuedPulses.shift();
    while (nextTick <= timeline.getEndTick() && getTimestampMs(nextTick) < nowMs + LOOKAHEAD_MS) {
      queuePulse(nextTick);
      nextTick += TICKS_PER_PULSE;
    }
  }

  /** Rewinds to the first pulse from `tick` that can still be cancelled. */
  function cancelPulsesFrom(tick: number): void {
    const earliestMs = clock.getTimeMs() + CANCEL_LEAD_MS;
    const pulseIndex = queuedPulses.findIndex(
      (pulse) => pulse.tick >= tick && pulse.timestampMs >= earliestMs,
    );
    if (pulseIndex === -1) return;
    const [pulse] = queuedPulses.splice(pulseIndex);
    // Cancelling between two messages keeps native rounding from doubling or dropping either.
    midiOut.cancelScheduledMessages(pulse.timestampMs - MIN_PULSE_GAP_MS / 2);
    noteReader = createNoteReader(timeline, pulse.tick);
    nextTick = pulse.tick;
    minTimestampMs = pulse.timestampMs;
    stopTimestampMs = Infinity;
  }

  return {
    fillQueue,

    rescheduleFrom(tick) {
      cancelPulsesFrom(tick);
      fillQueue();
    },

    getLeadMs: () => 2 * CANCEL_LEAD_MS + Math.max(-routing.offsetMs, 0),

    setRouting(nextRouting) {
      if (nextRouting.outputs === routing.outputs && nextRouting.offsetMs === routing.offsetMs)
        return;
      // After a long stall, this queues the future pulse that `cancelPulsesFrom` needs.
      fillQueue();
      cancelPulsesFrom(0);
      routing = nextRouting;
      clockSender.setOutputs(listClockOutputIds(routing), nextTick);
      fillQueue();
    },

    stop() {
      const nowMs = clock.getTimeMs();
      midiOut.cancelScheduledMessages(nowMs);
      if (stopTimestampMs > nowMs) clockSender.sendStop();
    },
  };
}
