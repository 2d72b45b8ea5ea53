// A variable-length quantity has seven bits a byte, most significant first. The top bit is set on
// every byte but the last.
import { MAX_DATA_BYTE } from './midiFileConstants';
import { ImportError } from '../importError';

export const MAX_VARIABLE_LENGTH_BYTE_COUNT = 4;

export function readVariableLength(
  bytes: Uint8Array,
  offset: number,
): { value: number; endOffset: number } {
  let value = 0;
  for (let index = offset; index < offset + MAX_VARIABLE_LENGTH_BYTE_COUNT; index++) {
    const byte = bytes[index];
    value = (value << 7) | (byte & MAX_DATA_BYTE);
    if (byte <= MAX_DATA_BYTE) return { value, endOffset: index + 1 };
  }
  throw new ImportError('damagedMidi', `Quantity at track offset ${offset} is unterminated`);
}

/** Returns the end offset. */
export function writeVariableLength(bytes: Uint8Array, startOffset: number, value: number): number {
  let offset = startOffset;
  if (value >= 1 << 21) bytes[offset++] = (value >> 21) | 0x80;
  if (value >= 1 << 14) bytes[offset++] = (value >> 14) | 0x80;
  if (value >= 1 << 7) bytes[offset++] = (value >> 7) | 0x80;
  bytes[offset++] = value & MAX_DATA_BYTE;
  return offset;
}
