import type { MidiEvent } from './midiFile';
import {
  FIRST_REAL_TIME_STATUS,
  META,
  META_END_OF_TRACK,
  META_MARKER,
  META_TEMPO,
  META_TIME_SIGNATURE,
  META_TRACK_NAME,
  SYSEX,
  SYSEX_ESCAPE,
  TEMPO_BYTE_COUNT,
} from './midiFileConstants';
import { readVariableLength } from './variableLength';
import { ImportError } from '../importError';

/** By status: time code, song position, song select and tune request. */
const SYSTEM_COMMON_BYTE_COUNTS: Partial<Record<number, number>> = {
  0xf1: 2,
  0xf2: 3,
  0xf3: 2,
  0xf6: 1,
};

const textDecoder = new TextDecoder();

/** Reads the system message or meta event at `offset` into `events`. Returns its end offset. */
export function readSystemEvent(
  bytes: Uint8Array,
  offset: number,
  tick: number,
  events: MidiEvent[],
): number {
  const status = bytes[offset];
  if (status === SYSEX || status === SYSEX_ESCAPE) {
    return readEventData(bytes, offset + 1).endOffset;
  }
  if (status !== META) return skipSystemMessage(status, offset);

  const metaType = bytes[offset + 1];
  const { data, endOffset } = readEventData(bytes, offset + 2);
  const event = decodeMetaEvent(metaType, data, tick);
  if (event) events.push(event);
  // Some writers pad the chunk after End of Track.
  return metaType === META_END_OF_TRACK ? Math.max(endOffset, bytes.length) : endOffset;
}

/** A recorder can leave these messages in a file. Returns the end offset. */
function skipSystemMessage(status: number, offset: number): number {
  const byteCount = status >= FIRST_REAL_TIME_STATUS ? 1 : SYSTEM_COMMON_BYTE_COUNTS[status];
  if (byteCount === undefined) {
    throw new ImportError('damagedMidi', `status ${status} at track offset ${offset} is invalid`);
  }
  return offset + byteCount;
}

/** Returns null for an unused type and for an impossible tempo or time signature. */
function decodeMetaEvent(metaType: number, data: Uint8Array, tick: number): MidiEvent | null {
  if (metaType === META_TEMPO && data.length >= TEMPO_BYTE_COUNT) {
    const microsecondsPerQuarter = (data[0] << 16) | (data[1] << 8) | data[2];
    return microsecondsPerQuarter > 0 ? { type: 'tempo', tick, microsecondsPerQuarter } : null;
  }
  if (metaType === META_TIME_SIGNATURE && data.length >= 2 && data[0] > 0) {
    return { type: 'timeSignature', tick, numerator: data[0], denominator: 2 ** data[1] };
  }
  if (metaType === META_TRACK_NAME || metaType === META_MARKER) {
    const type = metaType === META_MARKER ? 'marker' : 'trackName';
    return { type, tick, text: textDecoder.decode(data) };
  }
  return null;
}

function readEventData(bytes: Uint8Array, offset: number): { data: Uint8Array; endOffset: number } {
  const length = readVariableLength(bytes, offset);
  const endOffset = length.endOffset + length.value;
  return { data: bytes.subarray(length.endOffset, endOffset), endOffset };
}
