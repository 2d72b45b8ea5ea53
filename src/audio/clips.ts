import { getVoiceFrameCount, type MixContext, mixVoices, type Voice } from './voices';
import { createWavHeader, FRAMES_PER_MS, getPcmBytes } from './wav';
import type { StrumNote } from '../types/arrangement';
import { VELOCITY_RANGE } from '../types/limits';
import type { Instrument } from '../types/song';

/** Android can play a shorter file as silence. */
export const MIN_FILE_DURATION_MS = 1000;
const MIN_FILE_FRAME_COUNT = MIN_FILE_DURATION_MS * FRAMES_PER_MS;

export interface WavClip {
  /** The file's bytes in order, starting with the header. */
  chunks: Uint8Array[];
  /** Length of the file, including release tails and padding. */
  durationMs: number;
}

export interface ChordClipRequest {
  notes: readonly StrumNote[];
  instrument: Instrument;
  /** Time from the chord's onset to the release of all its notes. */
  durationMs: number;
}

function createClip(pcm: Int16Array): WavClip {
  return {
    chunks: [createWavHeader(pcm.length), getPcmBytes(pcm)],
    durationMs: pcm.length / FRAMES_PER_MS,
  };
}

export function createSilentClip(): WavClip {
  return createClip(new Int16Array(MIN_FILE_FRAME_COUNT));
}

export async function mixChordClip(
  { notes, instrument, durationMs }: ChordClipRequest,
  context: MixContext,
): Promise<WavClip> {
  const voices = notes.map(({ note, offsetMs }): Voice => ({
    setName: instrument,
    note,
    velocity: VELOCITY_RANGE.max,
    startFrame: Math.round(offsetMs * FRAMES_PER_MS),
    frameCount: getVoiceFrameCount(instrument, durationMs - offsetMs),
  }));
  const frameCount = Math.max(getVoiceFrameCount(instrument, durationMs), MIN_FILE_FRAME_COUNT);
  return createClip(await mixVoices(new Float32Array(frameCount), voices, context));
}
