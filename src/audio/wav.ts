import { MS_PER_SECOND } from '../utils/time';

/** All audio in the app is mono 16-bit PCM at this rate. */
export const SAMPLE_RATE_HZ = 32_000;
export const FRAMES_PER_MS = SAMPLE_RATE_HZ / MS_PER_SECOND;
export const PCM_FULL_SCALE = 32_767;

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_FRAME = Int16Array.BYTES_PER_ELEMENT;

export function createWavHeader(frameCount: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const dataByteCount = frameCount * BYTES_PER_FRAME;
  const writeAscii = (offset: number, text: string): void =>
    [...text].forEach((character, index) => view.setUint8(offset + index, character.charCodeAt(0)));

  writeAscii(0, 'RIFF');
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  writeAscii(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // fmt chunk size
  view.setUint16(20, 1, true); // format tag: integer PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, BYTES_PER_FRAME * 8, true);
  writeAscii(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return header;
}

/** Returns a view, not a copy. WAV data and every supported CPU are little-endian. */
export function getPcmBytes(pcm: Int16Array): Uint8Array {
  return new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength);
}

/** Accepts only the layout that `createWavHeader` writes. */
export function decodeWav(bytes: Uint8Array): Int16Array {
  const frameCount = (bytes.length - HEADER_BYTE_COUNT) / BYTES_PER_FRAME;
  if (!createWavHeader(frameCount).every((byte, index) => byte === bytes[index])) {
    throw new Error(
      `WAV header does not match ${SAMPLE_RATE_HZ} Hz mono 16-bit PCM of byte count ${bytes.length}`,
    );
  }
  const pcm = new Int16Array(frameCount);
  getPcmBytes(pcm).set(bytes.subarray(HEADER_BYTE_COUNT));
  return pcm;
}
