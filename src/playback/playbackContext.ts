import type { MidiRouting } from './midi/midiRouting';
import type { PlaybackEvent } from './playbackEvent';
import type { PlaybackStateListener } from './playbackState';
import type { AudioServices } from '../services/audio/audioServices';
import type { MidiSender } from '../services/midi/midiOut';

/** What the pad player, the preview player and the transport share. */
export interface PlaybackContext {
  audio: AudioServices;
  midiOut: MidiSender;
  getRouting(): MidiRouting;
  updateState: PlaybackStateListener;
  emitEvent(event: PlaybackEvent): void;
  reportError(error: unknown): void;
}
