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

const CLOCKS_PER_WHOLE_NOTE = 96;
const THIRTY_SECONDS_PER_QUARTER = 8;
const RELEASE_VELOCITY = 64;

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
function encodeTrack({ notes, events, endTick }: MidiTrack): number[] {
  const bytes: number[] = [];
  const soundingNotes: MidiNote[] = [];
  let previousTick = 0;
  let eventIndex = 0;

  function writeDeltaTime(tick: number): void {
    if (tick < previousTick) {
      throw new RangeError(`tick ${tick} precedes previousTick ${previousTick}`);
    }
    appendVariableLength(bytes, tick - previousTick);
    previousTick = tick;
  }

  function writeNoteOffs(lastTick: number): void {
    while (soundingNotes.length > 0) {
      const { startTick, durationTicks, channel, note } = soundingNotes[soundingNotes.length - 1];
      if (startTick + durationTicks > lastTick) return;
      soundingNotes.pop();
      writeDeltaTime(startTick + durationTicks);
      bytes.push(NOTE_OFF + channel - 1, note, RELEASE_VELOCITY);
    }
  }

  function writeEventsAndNoteOffs(lastTick: number): void {
    for (; eventIndex < events.length && events[eventIndex].tick <= lastTick; eventIndex++) {
      const event = events[eventIndex];
      writeNoteOffs(event.tick);
      writeDeltaTime(event.tick);
      bytes.push(...encodeEvent(event));
    }
    writeNoteOffs(lastTick);
  }

  for (const midiNote of notes) {
    writeEventsAndNoteOffs(midiNote.startTick);
    writeDeltaTime(midiNote.startTick);
    bytes.push(NOTE_ON + midiNote.channel - 1, midiNote.note, midiNote.velocity);
    insertByDescendingEndTick(soundingNotes, midiNote);
  }
  writeEventsAndNoteOffs(Infinity);
  writeDeltaTime(endTick);
  bytes.push(...encodeMetaEvent(META_END_OF_TRACK, []));
  return bytes;
}

function insertByDescendingEndTick(notes: MidiNote[], newNote: MidiNote): void {
  const endTick = newNote.startTick + newNote.durationTicks;
  let index = notes.length;
  while (index > 0 && notes[index - 1].startTick + notes[index - 1].durationTicks <= endTick) {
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
  const prefix = [META, metaType];
  appendVariableLength(prefix, data.length);
  return prefix.concat(data);
}

function encodeDivision(division: MidiDivision): number[] {
  return 'ticksPerQuarter' in division
    ? encodeInteger(division.ticksPerQuarter, 2)
    : [0x100 - division.framesPerSecond, division.ticksPerFrame];
}

function encodeChunkPrefix(chunkId: string, body: readonly number[]): number[] {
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

/** Seven bits a byte, most significant first; the top bit is set on all but the last byte. */
function appendVariableLength(bytes: number[], value: number): void {
  if (value >= 1 << 21) bytes.push(((value >> 21) & 0x7f) | 0x80);
  if (value >= 1 << 14) bytes.push(((value >> 14) & 0x7f) | 0x80);
  if (value >= 1 << 7) bytes.push(((value >> 7) & 0x7f) | 0x80);
  bytes.push(value & 0x7f);
}
