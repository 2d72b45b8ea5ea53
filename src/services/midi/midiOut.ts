import type { BluetoothMidi } from './bluetoothMidi';
import type { MidiPort } from '../../types/midi';
import type { Unsubscribe } from '../../types/subscription';

export interface MidiDestination {
  outputId: string;
  /** 1-16. */
  channel: number;
  /** True for notes that the user plays directly, which `cancelScheduledMessages` ignores. */
  isLive?: boolean;
}

/**
 * `timestampMs` is on the `performance.now()` clock and defaults to the current time. Messages with
 * equal timestamps are sent in call order. A message for a closed output is dropped.
 */
export interface MidiSender {
  noteOn(destination: MidiDestination, note: number, velocity: number, timestampMs?: number): void;
  noteOff(destination: MidiDestination, note: number, timestampMs?: number): void;
  clock(outputId: string, timestampMs?: number): void;
  start(outputId: string, timestampMs?: number): void;
  stop(outputId: string, timestampMs?: number): void;
  sendContinue(outputId: string, timestampMs?: number): void;
  sendSongPosition(outputId: string, sixteenthCount: number, timestampMs?: number): void;
  /** Sends controller 123 on all 16 channels. */
  sendAllNotesOff(outputId: string): void;
  /** On every output, drops the messages due at or after `fromMs` and ends the notes sounding then. */
  cancelScheduledMessages(fromMs: number): void;
}

export interface MidiOut extends MidiSender {
  readonly bluetooth: BluetoothMidi;
  isSupported(): boolean;
  /** Lists the connected outputs, including the app's virtual port. */
  listOutputs(): Promise<MidiPort[]>;
  addOutputsListener(listener: (ports: MidiPort[]) => void): Unsubscribe;
  /** Rejects when the output is disconnected or in use. A disconnection closes the output. */
  openOutput(outputId: string): Promise<void>;
  /** Drops the output's scheduled messages, ends its sounding notes and releases it. */
  closeOutput(outputId: string): void;
  /** Android only: the audio route is about to change to the speaker, as on a headphone unplug. */
  addAudioBecomingNoisyListener(listener: () => void): Unsubscribe;
}
