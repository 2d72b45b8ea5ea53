import { MAX_IMPORT_NOTE_COUNT } from '../../types/limits';
import { ImportError } from '../importError';
import type { MidiDivision, MidiFile, MidiTrack } from './midiFile';
import { HEADER_BYTE_COUNT, HEADER_CHUNK_ID, TRACK_CHUNK_ID } from './midiFileConstants';
import { readMidiTrack } from './readMidiTrack';

const CHUNK_ID_BYTE_COUNT = 4;
const CHUNK_PREFIX_BYTE_COUNT = 8;
const RIFF_PREFIX_BYTE_COUNT = 12;
const SMPTE_FRAME_RATES = [24, 25, 29, 30];

interface Chunk {
  id: string;
  body: Uint8Array;
  endOffset: number;
}

export function hasMidiSignature(bytes: Uint8Array): boolean {
  return readChunkId(bytes, 0) === HEADER_CHUNK_ID || isRiffMidi(bytes);
}

/** Skips unknown chunks, unused events and bytes after the last track. Throws ImportError. */
export function readMidiFile(bytes: Uint8Array): MidiFile {
  const midiBytes = isRiffMidi(bytes) ? unwrapRiff(bytes) : bytes;
  if (readChunkId(midiBytes, 0) !== HEADER_CHUNK_ID) {
    throw new ImportError('unknownFormat', `Expected chunk ID ${HEADER_CHUNK_ID} at offset 0`);
  }
  let chunk = readChunk(midiBytes, 0, 'bigEndian');
  const { format, trackCount, division } = readHeader(chunk.body);

  const tracks: MidiTrack[] = [];
  let noteCount = 0;
  while (tracks.length < trackCount) {
    chunk = readChunk(midiBytes, chunk.endOffset, 'bigEndian');
    if (chunk.id === TRACK_CHUNK_ID) {
      const track = readMidiTrack(chunk.body, MAX_IMPORT_NOTE_COUNT - noteCount);
      noteCount += track.notes.length;
      tracks.push(track);
    }
  }
  return { format, division, tracks };
}

function readHeader(body: Uint8Array): Omit<MidiFile, 'tracks'> & { trackCount: number } {
  if (body.length < HEADER_BYTE_COUNT) {
    throw new ImportError(
      'damagedMidi',
      `MThd length ${body.length} is below ${HEADER_BYTE_COUNT}`,
    );
  }
  const view = new DataView(body.buffer, body.byteOffset);
  const format = view.getUint16(0);
  if (format !== 0 && format !== 1 && format !== 2) {
    throw new ImportError('damagedMidi', `format ${format} is not 0, 1 or 2`);
  }
  return { format, trackCount: view.getUint16(2), division: decodeDivision(view.getInt16(4)) };
}

/** A negative value holds the negated SMPTE frame rate in its high byte. */
function decodeDivision(value: number): MidiDivision {
  if (value > 0) return { ticksPerQuarter: value };

  const framesPerSecond = -(value >> 8);
  const ticksPerFrame = value & 0xff;
  if (!SMPTE_FRAME_RATES.includes(framesPerSecond) || ticksPerFrame === 0) {
    throw new ImportError('damagedMidi', `division ${value} is neither a PPQ nor an SMPTE value`);
  }
  return { framesPerSecond, ticksPerFrame };
}

function isRiffMidi(bytes: Uint8Array): boolean {
  return readChunkId(bytes, 0) === 'RIFF' && readChunkId(bytes, CHUNK_PREFIX_BYTE_COUNT) === 'RMID';
}

function unwrapRiff(bytes: Uint8Array): Uint8Array {
  let chunk = readChunk(bytes, RIFF_PREFIX_BYTE_COUNT, 'littleEndian');
  while (chunk.id !== 'data') {
    const paddingByteCount = chunk.endOffset % 2;
    chunk = readChunk(bytes, chunk.endOffset + paddingByteCount, 'littleEndian');
  }
  return chunk.body;
}

function readChunk(
  bytes: Uint8Array,
  offset: number,
  byteOrder: 'bigEndian' | 'littleEndian',
): Chunk {
  const bodyOffset = offset + CHUNK_PREFIX_BYTE_COUNT;
  const remainingByteCount = bytes.length - bodyOffset;
  if (remainingByteCount < 0) {
    throw new ImportError(
      'truncatedMidi',
      `Expected a chunk at offset ${offset}, but byte count is ${bytes.length}`,
    );
  }
  const id = readChunkId(bytes, offset);
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const length = view.getUint32(offset + CHUNK_ID_BYTE_COUNT, byteOrder === 'littleEndian');
  if (length > remainingByteCount) {
    throw new ImportError(
      'truncatedMidi',
      `${id} length ${length} exceeds remaining byte count ${remainingByteCount} at offset ${bodyOffset}`,
    );
  }
  const endOffset = bodyOffset + length;
  return { id, body: bytes.subarray(bodyOffset, endOffset), endOffset };
}

function readChunkId(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(
    bytes[offset],
    bytes[offset + 1],
    bytes[offset + 2],
    bytes[offset + 3],
  );
}
