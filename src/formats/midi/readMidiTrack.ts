import type { MidiEvent, MidiNote, MidiTrack } from './midiFile';
import {
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  MAX_DATA_BYTE,
  NOTE_OFF,
  NOTE_ON,
  PROGRAM_CHANGE,
  SUSTAIN_CONTROLLER,
  SYSEX,
} from './midiFileConstants';
import { readSystemEvent } from './readSystemEvent';
import { readVariableLength } from './variableLength';
import { MAX_IMPORT_NOTE_COUNT } from '../../types/limits';
import { ImportError } from '../importError';

const MIN_NOTE_BYTE_COUNT = 3;
const MIN_PEDAL_DOWN_VALUE = 64;

/** The state of one pitch on one channel. */
interface PitchState {
  latestNote: MidiNote;
  /** `latestNote` has had no note-off. */
  isOpen: boolean;
  /** Above 1 when the pitch was restruck while held. The last note-off then ends `latestNote`. */
  pendingNoteOffCount: number;
}

/**
 * Reads the body of an MTrk chunk. A note without a note-off lasts until its pitch is restruck or
 * the track ends.
 *
 * Channel messages are decoded in the loop itself, because Hermes does not inline calls and this
 * loop is nearly all of the reading time.
 */
export function readMidiTrack(bytes: Uint8Array, maxNoteCount: number): MidiTrack {
  // Allocated at its upper bound and trimmed at the end, which is faster than `push`.
  const notes = new Array<MidiNote>(
    Math.min(maxNoteCount, Math.floor(bytes.length / MIN_NOTE_BYTE_COUNT)),
  );
  let noteCount = 0;
  const events: MidiEvent[] = [];
  const pitchStates: (PitchState | undefined)[] = [];
  const byteCount = bytes.length;
  let offset = 0;
  let tick = 0;
  // Kept across meta and sysex events, because real files rely on it.
  let runningStatus: number | null = null;

  while (offset < byteCount) {
    const deltaByte = bytes[offset];
    if (deltaByte <= MAX_DATA_BYTE) {
      tick += deltaByte;
      offset++;
    } else {
      const deltaTime = readVariableLength(bytes, offset);
      tick += deltaTime.value;
      offset = deltaTime.endOffset;
    }

    const leadByte = bytes[offset];
    if (leadByte >= SYSEX) {
      offset = readSystemEvent(bytes, offset, tick, events);
      continue;
    }
    if (leadByte > MAX_DATA_BYTE) {
      runningStatus = leadByte;
      offset++;
    } else if (runningStatus === null) {
      throw new ImportError('damagedMidi', `Data byte at track offset ${offset} has no status`);
    }

    const messageType = runningStatus & 0xf0;
    const channel = (runningStatus & 0x0f) + 1;
    const firstByte = bytes[offset++];
    const hasOneDataByte = messageType >= PROGRAM_CHANGE && messageType <= CHANNEL_PRESSURE;
    const secondByte = hasOneDataByte ? 0 : bytes[offset++];
    if ((firstByte | secondByte) > MAX_DATA_BYTE) {
      throw new ImportError('damagedMidi', `Data byte before track offset ${offset} exceeds 127`);
    }

    const pitchIndex = (channel << 7) | firstByte;
    if (messageType === NOTE_ON && secondByte > 0) {
      const note = {
        startTick: tick,
        durationTicks: 0,
        note: firstByte,
        velocity: secondByte,
        channel,
      };
      notes[noteCount++] = note;
      if (noteCount > maxNoteCount) {
        throw new ImportError('tooManyNotes', `Note count exceeds ${MAX_IMPORT_NOTE_COUNT}`);
      }
      const state = (pitchStates[pitchIndex] ??= {
        latestNote: note,
        isOpen: false,
        pendingNoteOffCount: 0,
      });
      if (state.isOpen) state.latestNote.durationTicks = tick - state.latestNote.startTick;
      state.latestNote = note;
      state.isOpen = true;
      state.pendingNoteOffCount++;
    } else if (messageType === NOTE_ON || messageType === NOTE_OFF) {
      const state = pitchStates[pitchIndex];
      if (state && state.pendingNoteOffCount > 0) {
        state.pendingNoteOffCount--;
        state.isOpen = false;
        state.latestNote.durationTicks = tick - state.latestNote.startTick;
      }
    } else if (messageType === CONTROL_CHANGE && firstByte === SUSTAIN_CONTROLLER) {
      const isDown = secondByte >= MIN_PEDAL_DOWN_VALUE;
      events.push({ type: 'sustainPedal', tick, channel, isDown });
    } else if (messageType === PROGRAM_CHANGE) {
      events.push({ type: 'programChange', tick, channel, program: firstByte });
    }
  }
  // Every read advances the offset, so this one check covers any read past the end.
  if (offset > byteCount) {
    throw new ImportError(
      'damagedMidi',
      `Event end offset ${offset} exceeds MTrk length ${byteCount}`,
    );
  }

  for (const state of Object.values(pitchStates)) {
    if (state?.isOpen) state.latestNote.durationTicks = tick - state.latestNote.startTick;
  }
  notes.length = noteCount;
  return { notes, events, endTick: tick };
}
