import { AudioFileWriteError } from '../services/audio/audioFileStore';

export type PlaybackEvent =
  | { type: 'playerFailed'; error: unknown }
  /** The usual cause is a full disk. */
  | { type: 'fileWriteFailed'; error: unknown }
  /** Playback stopped at the 10-minute file limit. `cardId` is the card to continue from. */
  | { type: 'durationLimitReached'; songId: string; sectionId: string; cardId: string };

export function createErrorEvent(error: unknown): PlaybackEvent {
  return { type: error instanceof AudioFileWriteError ? 'fileWriteFailed' : 'playerFailed', error };
}
