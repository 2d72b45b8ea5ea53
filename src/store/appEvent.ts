import type { PlaybackEvent } from '../playback/playbackEvent';

/** Something that the user must be told about and that no screen awaits. */
export type AppEvent =
  | PlaybackEvent
  | { type: 'settingsSaveFailed'; error: unknown }
  | { type: 'midiOutputLost' }
  | { type: 'sustainAutoEnabled' };

export type AppEventListener = (event: AppEvent) => void;
