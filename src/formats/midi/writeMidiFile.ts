import type { MidiDivision, MidiEvent, MidiFile, MidiNote, MidiTrack } from './midiFile';
import {
  CONTROL_CHANGE,
  HEADER_CHUNK_ID,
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
  TEMPO_BYTE_COUNT,
  TRACK_CHUNK_ID,
} from './midiFileConstants';
import { MAX_VARIABLE_LENGTH_BYTE_COUNT, writeVariableLength } from './variableLength';

const CLOCKS_PER_WHOLE_NOTE = 96;
const THIRTY_SECONDS_PER_QUARTER = 8;
const RELEASE_VELOCITY = 64;
const NOTE_MESSAGE_BYTE_COUNT = 3;
const END_OF_TRACK = [META, META_END_OF_TRACK, 0];

/** On one tick the order is note-offs, other events, note-ons. Throws when ticks descend. */
export function writeMidiFile({ format, division, tracks }: MidiFile): Uint8Array {
  const header = [
    ...encodeInteger(format, 2),
    ...encodeInteger(tracks.length, 2),
    ...encodeDivision(division),
  ];
  const segments = [
    encodeChunkPrefix(HEADER_CHUNK_ID, header),
    header,
    ...tracks.map(encodeTrack).flatMap((body) => [encodeChunkPrefix(TRACK_CHUNK_ID, body), body]),
  ];

  const bytes = new Uint8Array(segments.reduce((total, segment) => total + segment.length, 0));
  let offset = 0;
  for (const segment of segments) {
    bytes.set(segment, offset);
    offset += segment.length;
  }
  return bytes;
}

/** Merges three streams that each ascend by tick: note-offs, events and note-ons. */
function encodeTrack({ notes, events, endTick }: MidiTrack): Uint8Array {
  const encodedEvents = events.map(encodeEvent);
  const bytes = new Uint8Array(getMaxTrackByteCount(notes.length, encodedEvents));
  const notesByEndTick: MidiNote[] = [];
  let offset = 0;
  let previousTick = 0;
  let eventIndex = 0;
  let noteOffIndex = 0;

  function writeDeltaTime(tick: number): void {
    if (tick < previousTick) {
      throw new RangeError(`tick ${tick} precedes previousTick ${previousTick}`);
    }
    offset = writeVariableLength(bytes, offset, tick - previousTick);
    previousTick = tick;
  }

  function writeEvent(tick: number, encodedEvent: readonly number[]): void {
    writeDeltaTime(tick);
    bytes.set(encodedEvent, offset);
    offset += encodedEvent.length;
  }

  function writeNoteMessage(tick: number, status: number, note: number, velocity: number): void {
    writeDeltaTime(tick);
    bytes[offset++] = status;
    bytes[offset++] = note;
    bytes[offset++] = velocity;
  }

  function writeNoteOffs(lastTick: number): void {
    for (; noteOffIndex < notesByEndTick.length; noteOffIndex++) {
      const { startTick, durationTicks, channel, note } = notesByEndTick[noteOffIndex];
      if (startTick + durationTicks > lastTick) return;
      writeNoteMessage(startTick + durationTicks, NOTE_OFF + channel - 1, note, RELEASE_VELOCITY);
    }
  }

  function writeEventsAndNoteOffs(lastTick: number): void {
    for (; eventIndex < events.length && events[eventIndex].tick <= lastTick; eventIndex++) {
      writeNoteOffs(events[eventIndex].tick);
      writeEvent(events[eventIndex].tick, encodedEvents[eventIndex]);
    }
    writeNoteOffs(lastTick);
  }

  for (const midiNote of notes) {
    const { startTick, channel, note, velocity } = midiNote;
    writeEventsAndNoteOffs(startTick);
    writeNoteMessage(startTick, NOTE_ON + channel - 1, note, velocity);
    insertByEndTick(notesByEndTick, midiNote);
  }
  writeEventsAndNoteOffs(Infinity);
  writeEvent(endTick, END_OF_TRACK);
  return bytes.subarray(0, offset);
}

function getMaxTrackByteCount(noteCount: number, encodedEvents: readonly number[][]): number {
  const noteByteCount = 2 * noteCount * (MAX_VARIABLE_LENGTH_BYTE_COUNT + NOTE_MESSAGE_BYTE_COUNT);
  return [...encodedEvents, END_OF_TRACK].reduce(
    (total, encodedEvent) => total + MAX_VARIABLE_LENGTH_BYTE_COUNT + encodedEvent.length,
    noteByteCount,
  );
}

/** An insertion sort step. It is short, because only notes that still sound can end later. */
function insertByEndTick(notes: MidiNote[], newNote: MidiNote): void {
  const endTick = newNote.startTick + newNote.durationTicks;
  let index = notes.length;
  while (index > 0 && notes[index - 1].startTick + notes[index - 1].durationTicks > endTick) {
    notes[index] = notes[index - 1];
    index--;
  }
  notes[index] = newNote;
}

function encodeEvent(event: MidiEvent): number[] {
  switch (event.type) {
    case 'trackName':
      return encodeMetaEvent(META_TRACK_NAME, encodeText(event.text));
    case 'marker':
      return encodeMetaEvent(META_MARKER, encodeText(event.text));
    case 'tempo':
      return encodeMetaEvent(
        META_TEMPO,
        encodeInteger(event.microsecondsPerQuarter, TEMPO_BYTE_COUNT),
      );
    case 'timeSignature':
      return encodeMetaEvent(META_TIME_SIGNATURE, [
        event.numerator,
        Math.log2(event.denominator),
        CLOCKS_PER_WHOLE_NOTE / event.denominator,
        THIRTY_SECONDS_PER_QUARTER,
      ]);
    case 'programChange':
      return [PROGRAM_CHANGE + event.channel - 1, event.program];
    case 'sustainPedal':
      return [CONTROL_CHANGE + event.channel - 1, SUSTAIN_CONTROLLER, event.isDown ? 127 : 0];
  }
}

function encodeMetaEvent(metaType: number, data: readonly number[]): number[] {
  const lengthBytes = new Uint8Array(MAX_VARIABLE_LENGTH_BYTE_COUNT);
  const lengthByteCount = writeVariableLength(lengthBytes, 0, data.length);
  return [META, metaType, ...lengthBytes.subarray(0, lengthByteCount), ...data];
}

function encodeDivision(division: MidiDivision): number[] {
  return 'ticksPerQuarter' in division
    ? encodeInteger(division.ticksPerQuarter, 2)
    : [0x100 - division.framesPerSecond, division.ticksPerFrame];
}

function encodeChunkPrefix(chunkId: string, body: ArrayLike<number>): number[] {
  return [...encodeText(chunkId), ...encodeInteger(body.length, 4)];
}

function encodeText(text: string): number[] {
  return Array.from(new TextEncoder().encode(text));
}

/** Big-endian. */
function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => (value >>> (8 * (byteCount - 1 - index))) & 0xff,
  );
}
