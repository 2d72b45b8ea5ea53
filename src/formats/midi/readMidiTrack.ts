import { MAX_IMPORT_NOTE_COUNT } from '../../types/limits';
import { ImportError } from '../importError';
import type { MidiEvent, MidiNote, MidiTrack } from './midiFile';
import {
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  FIRST_REAL_TIME_STATUS,
  META,
  META_END_OF_TRACK,
  META_MARKER,
  META_TEMPO,
  META_TIME_SIGNATURE,
  META_TRACK_NAME,
  NOTE_OFF,
  NOTE_ON,
  PROGRAM_CHANGE,
  SUSTAIN_CONTROLLER,
  SYSEX,
  SYSEX_ESCAPE,
  TEMPO_BYTE_COUNT,
} from './midiFileConstants';

const MAX_DATA_BYTE = 0x7f;
const MAX_VARIABLE_LENGTH_BYTE_COUNT = 4;
const MIN_PEDAL_DOWN_VALUE = 64;

/** The notes of one pitch on one channel. Those from `firstOpenIndex` on await their note-off. */
interface NoteQueue {
  notes: MidiNote[];
  firstOpenIndex: number;
}

interface TrackReader {
  bytes: Uint8Array;
  offset: number;
  tick: number;
  /** Kept across meta and sysex events, because real files rely on it. */
  runningStatus: number | null;
  notes: MidiNote[];
  events: MidiEvent[];
  noteQueues: Map<number, NoteQueue>;
}

/** Reads the body of an MTrk chunk. A note without a note-off lasts to the end of the track. */
export function readMidiTrack(bytes: Uint8Array, maxNoteCount: number): MidiTrack {
  const reader: TrackReader = {
    bytes,
    offset: 0,
    tick: 0,
    runningStatus: null,
    notes: [],
    events: [],
    noteQueues: new Map(),
  };
  const byteCount = bytes.length;
  while (reader.offset < byteCount) {
    reader.tick += readVariableLength(reader);
    readEvent(reader);
    if (reader.notes.length > maxNoteCount) {
      throw new ImportError('tooManyNotes', `Note count exceeds ${MAX_IMPORT_NOTE_COUNT}`);
    }
  }
  // Every read advances the offset, so this one check covers any read past the end.
  if (reader.offset > byteCount) {
    throw createTrackError(reader, `Event exceeds MTrk length ${byteCount}`);
  }

  for (const { notes, firstOpenIndex } of reader.noteQueues.values()) {
    for (const openNote of notes.slice(firstOpenIndex)) {
      openNote.durationTicks = reader.tick - openNote.startTick;
    }
  }
  return { notes: reader.notes, events: reader.events, endTick: reader.tick };
}

function readEvent(reader: TrackReader): void {
  const hasStatusByte = reader.bytes[reader.offset] > MAX_DATA_BYTE;
  const status = hasStatusByte ? reader.bytes[reader.offset++] : reader.runningStatus;
  if (status === null) throw createTrackError(reader, 'Data byte has no running status');

  if (status < SYSEX) {
    reader.runningStatus = status;
    readChannelMessage(reader, status & 0xf0, (status & 0x0f) + 1);
  } else if (status === META) {
    readMetaEvent(reader);
  } else if (status === SYSEX || status === SYSEX_ESCAPE) {
    readEventData(reader);
  } else if (status < FIRST_REAL_TIME_STATUS) {
    throw createTrackError(reader, `status 0x${status.toString(16)} is not allowed in a track`);
  }
}

function readChannelMessage(reader: TrackReader, messageType: number, channel: number): void {
  const { bytes, tick } = reader;
  const hasOneDataByte = messageType === PROGRAM_CHANGE || messageType === CHANNEL_PRESSURE;
  const firstByte = bytes[reader.offset++];
  const secondByte = hasOneDataByte ? 0 : bytes[reader.offset++];
  if (firstByte > MAX_DATA_BYTE || secondByte > MAX_DATA_BYTE) {
    throw createTrackError(reader, `Data bytes ${firstByte}, ${secondByte} are outside 0-127`);
  }

  if (messageType === NOTE_ON && secondByte > 0) {
    startNote(reader, channel, firstByte, secondByte);
  } else if (messageType === NOTE_ON || messageType === NOTE_OFF) {
    endOldestNote(reader, channel, firstByte);
  } else if (messageType === CONTROL_CHANGE && firstByte === SUSTAIN_CONTROLLER) {
    const isDown = secondByte >= MIN_PEDAL_DOWN_VALUE;
    reader.events.push({ type: 'sustainPedal', tick, channel, isDown });
  } else if (messageType === PROGRAM_CHANGE) {
    reader.events.push({ type: 'programChange', tick, channel, program: firstByte });
  }
}

function startNote(reader: TrackReader, channel: number, note: number, velocity: number): void {
  const midiNote = { startTick: reader.tick, durationTicks: 0, note, velocity, channel };
  reader.notes.push(midiNote);

  const queueKey = getQueueKey(channel, note);
  const queue = reader.noteQueues.get(queueKey);
  if (queue) {
    queue.notes.push(midiNote);
  } else {
    reader.noteQueues.set(queueKey, { notes: [midiNote], firstOpenIndex: 0 });
  }
}

function endOldestNote(reader: TrackReader, channel: number, note: number): void {
  const queue = reader.noteQueues.get(getQueueKey(channel, note));
  if (queue && queue.firstOpenIndex < queue.notes.length) {
    const openNote = queue.notes[queue.firstOpenIndex++];
    openNote.durationTicks = reader.tick - openNote.startTick;
  }
}

function getQueueKey(channel: number, note: number): number {
  return (channel << 7) | note;
}

function readMetaEvent(reader: TrackReader): void {
  const metaType = reader.bytes[reader.offset++];
  const data = readEventData(reader);
  const { tick, events } = reader;

  if (metaType === META_END_OF_TRACK) {
    // Some writers pad the chunk after End of Track.
    reader.offset = Math.max(reader.offset, reader.bytes.length);
  } else if (metaType === META_TEMPO && data.length >= TEMPO_BYTE_COUNT) {
    const microsecondsPerQuarter = (data[0] << 16) | (data[1] << 8) | data[2];
    if (microsecondsPerQuarter > 0) events.push({ type: 'tempo', tick, microsecondsPerQuarter });
  } else if (metaType === META_TIME_SIGNATURE && data.length >= 2 && data[0] > 0) {
    events.push({ type: 'timeSignature', tick, numerator: data[0], denominator: 2 ** data[1] });
  } else if (metaType === META_TRACK_NAME || metaType === META_MARKER) {
    const type = metaType === META_MARKER ? 'marker' : 'trackName';
    events.push({ type, tick, text: new TextDecoder().decode(data) });
  }
}

function readEventData(reader: TrackReader): Uint8Array {
  const length = readVariableLength(reader);
  reader.offset += length;
  return reader.bytes.subarray(reader.offset - length, reader.offset);
}

function readVariableLength(reader: TrackReader): number {
  let value = 0;
  for (let byteIndex = 0; byteIndex < MAX_VARIABLE_LENGTH_BYTE_COUNT; byteIndex++) {
    const byte = reader.bytes[reader.offset++];
    value = (value << 7) | (byte & MAX_DATA_BYTE);
    if (byte <= MAX_DATA_BYTE) return value;
  }
  throw createTrackError(reader, 'Variable-length quantity is unterminated');
}

function createTrackError(reader: TrackReader, description: string): ImportError {
  return new ImportError('damagedMidi', `${description} at track offset ${reader.offset}`);
}
