import { TICKS_PER_QUARTER, TICKS_PER_SIXTEENTH } from '../../music/timing';
import type { MidiSender } from '../../services/midi/midiOut';

const PULSES_PER_QUARTER = 24;
export const TICKS_PER_PULSE = TICKS_PER_QUARTER / PULSES_PER_QUARTER;

/** Sends clock pulses and transport messages to the outputs that have clock on. */
interface ClockSender {
  /** A removed output gets Stop at once. An added one joins on the first sixteenth from `tick`. */
  setOutputs(outputIds: readonly string[], tick: number): void;
  sendPulse(tick: number, songTick: number, timestampMs: number): void;
  sendStop(timestampMs?: number): void;
}

export function createClockSender(midiOut: MidiSender): ClockSender {
  const joinTicksByOutputId = new Map<string, number>();

  function startOutput(outputId: string, songTick: number, timestampMs: number): void {
    if (songTick === 0) {
      midiOut.start(outputId, timestampMs);
      return;
    }
    midiOut.sendSongPosition(outputId, songTick / TICKS_PER_SIXTEENTH, timestampMs);
    midiOut.sendContinue(outputId, timestampMs);
  }

  return {
    setOutputs(outputIds, tick) {
      for (const outputId of joinTicksByOutputId.keys()) {
        if (outputIds.includes(outputId)) continue;
        joinTicksByOutputId.delete(outputId);
        midiOut.stop(outputId);
      }
      const joinTick = Math.ceil(tick / TICKS_PER_SIXTEENTH) * TICKS_PER_SIXTEENTH;
      for (const outputId of outputIds) {
        if (!joinTicksByOutputId.has(outputId)) joinTicksByOutputId.set(outputId, joinTick);
      }
    },

    sendPulse(tick, songTick, timestampMs) {
      joinTicksByOutputId.forEach((joinTick, outputId) => {
        if (tick === joinTick) startOutput(outputId, songTick, timestampMs);
        if (tick >= joinTick) midiOut.clock(outputId, timestampMs);
      });
    },

    sendStop(timestampMs) {
      for (const outputId of joinTicksByOutputId.keys()) midiOut.stop(outputId, timestampMs);
    },
  };
}
