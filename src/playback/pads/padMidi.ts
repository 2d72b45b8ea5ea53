import type { Clock } from '../../services/audio/clock';
import type { MidiDestination, MidiSender } from '../../services/midi/midiOut';
import type { StrumNote } from '../../types/arrangement';
import type { MidiOutput } from '../../types/midi';
import { getDestination } from '../midi/midiRouting';

const MIN_NOTE_DURATION_MS = 1;

interface PitchState {
  /** The number of sounding pads that contain the pitch. */
  padCount: number;
  /** A strum queues future note-ons, and later messages for the pitch must not overtake them. */
  minTimestampMs: number;
}

/** Sends pad chords as live notes and never cancels, so pads and the transport are independent. */
interface PadMidi {
  /** Retriggers a pitch that another pad is holding. */
  startNotes(notes: readonly StrumNote[], velocity: number): void;
  /** A shared pitch ends with the last pad that holds it. */
  endNotes(notes: readonly StrumNote[]): void;
  /** Ends the sounding notes on every channel that is no longer in use. */
  setOutputs(outputs: readonly MidiOutput[]): void;
}

export function createPadMidi(midiOut: MidiSender, clock: Clock): PadMidi {
  const pitchesByNote = new Map<number, PitchState>();
  let destinations: MidiDestination[] = [];

  function getPitch(note: number): PitchState {
    const pitch = pitchesByNote.get(note) ?? { padCount: 0, minTimestampMs: -Infinity };
    pitchesByNote.set(note, pitch);
    return pitch;
  }

  function sendNoteOff(note: number, noteDestinations: readonly MidiDestination[]): void {
    const timestampMs = Math.max(clock.getTimeMs(), getPitch(note).minTimestampMs);
    for (const destination of noteDestinations) midiOut.noteOff(destination, note, timestampMs);
  }

  return {
    startNotes(notes, velocity) {
      const nowMs = clock.getTimeMs();
      for (const { note, offsetMs } of notes) {
        const pitch = getPitch(note);
        const timestampMs = Math.max(nowMs + offsetMs, pitch.minTimestampMs);
        for (const destination of destinations) {
          if (pitch.padCount > 0) midiOut.noteOff(destination, note, timestampMs);
          midiOut.noteOn(destination, note, velocity, timestampMs);
        }
        pitch.padCount += 1;
        pitch.minTimestampMs = timestampMs + MIN_NOTE_DURATION_MS;
      }
    },

    endNotes(notes) {
      for (const { note } of notes) {
        const pitch = getPitch(note);
        pitch.padCount -= 1;
        if (pitch.padCount === 0) sendNoteOff(note, destinations);
      }
    },

    setOutputs(outputs) {
      const removedDestinations = destinations.filter(
        ({ outputId, channel }) =>
          !outputs.some((output) => output.id === outputId && output.channel === channel),
      );
      pitchesByNote.forEach((pitch, note) => {
        if (pitch.padCount > 0) sendNoteOff(note, removedDestinations);
      });
      destinations = outputs.map((output) => ({
        ...getDestination(output, 'chords'),
        isLive: true,
      }));
    },
  };
}
