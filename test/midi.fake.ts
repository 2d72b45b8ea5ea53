import { createFakeBluetoothMidi } from './bluetoothMidi.fake';
import {
  createMidiQueue,
  type MidiMessage,
  type MidiMessageBody,
  type SoundingNote,
} from './support/midiQueue';
import type { BluetoothMidi } from '../src/services/midi/bluetoothMidi';
import type { MidiOut } from '../src/services/midi/midiOut';
import type { MidiPort } from '../src/types/midi';

export const USB_PORT: MidiPort = { id: 'usb:computer', kind: 'usb', name: 'Computer' };
export const BLUETOOTH_PORT: MidiPort = {
  id: 'bluetooth:piano',
  kind: 'bluetooth',
  name: 'Stage Piano',
};
export const VIRTUAL_PORT: MidiPort = { id: 'virtual', kind: 'virtual', name: 'Chordlark' };

interface FakeMidiOutOptions {
  getTimeMs?: () => number;
  isSupported?: boolean;
  pairingMode?: BluetoothMidi['pairingMode'];
}

export interface FakeMidiOut extends MidiOut {
  readonly bluetooth: ReturnType<typeof createFakeBluetoothMidi>;
  /** As on a phone, the output receives nothing until `openOutput`. */
  connectOutput(port: MidiPort): void;
  /** Connects and opens, for tests that run without the output store. */
  connectOpenOutput(port: MidiPort): void;
  disconnectOutput(outputId: string): void;
  /** `openOutput` rejects for a busy output. */
  setOutputBusy(outputId: string, isBusy: boolean): void;
  isOutputOpen(outputId: string): boolean;
  emitAudioBecomingNoisy(): void;
  /** Messages due by `getTimeMs()`, in the order sent. */
  getSentMessages(): MidiMessage[];
  /** Messages not yet due, in the order that they will be sent. */
  getPendingMessages(): MidiMessage[];
  getSoundingNotes(): SoundingNote[];
}

export function createFakeMidiOut({
  getTimeMs = () => performance.now(),
  isSupported = true,
  pairingMode = 'inApp',
}: FakeMidiOutOptions = {}): FakeMidiOut {
  const queue = createMidiQueue(getTimeMs);
  const portsById = new Map<string, MidiPort>();
  const openOutputIds = new Set<string>();
  const busyOutputIds = new Set<string>();
  const outputsListeners = new Set<(ports: MidiPort[]) => void>();
  const noisyListeners = new Set<() => void>();

  function sendMessage(
    outputId: string,
    body: MidiMessageBody,
    timestampMs = getTimeMs(),
    isLive = false,
  ) {
    if (openOutputIds.has(outputId)) queue.addMessage({ ...body, outputId, timestampMs }, isLive);
  }

  function emitOutputs() {
    outputsListeners.forEach((listener) => listener([...portsById.values()]));
  }

  function connectOutput(port: MidiPort) {
    portsById.set(port.id, port);
    emitOutputs();
  }

  return {
    noteOn: ({ outputId, channel, isLive }, note, velocity, timestampMs) =>
      sendMessage(outputId, { type: 'noteOn', channel, note, velocity }, timestampMs, isLive),
    noteOff: ({ outputId, channel, isLive }, note, timestampMs) =>
      sendMessage(outputId, { type: 'noteOff', channel, note }, timestampMs, isLive),
    clock: (outputId, timestampMs) => sendMessage(outputId, { type: 'clock' }, timestampMs),
    start: (outputId, timestampMs) => sendMessage(outputId, { type: 'start' }, timestampMs),
    stop: (outputId, timestampMs) => sendMessage(outputId, { type: 'stop' }, timestampMs),
    sendContinue: (outputId, timestampMs) =>
      sendMessage(outputId, { type: 'continue' }, timestampMs),
    sendSongPosition: (outputId, sixteenthCount, timestampMs) =>
      sendMessage(outputId, { type: 'songPosition', sixteenthCount }, timestampMs),
    sendAllNotesOff: (outputId) => sendMessage(outputId, { type: 'allNotesOff' }),
    cancelScheduledMessages: queue.cancelTransportMessages,

    bluetooth: createFakeBluetoothMidi(pairingMode, connectOutput),
    isSupported: () => isSupported,
    listOutputs: async () => [...portsById.values()],
    addOutputsListener(listener) {
      outputsListeners.add(listener);
      return () => outputsListeners.delete(listener);
    },
    async openOutput(outputId) {
      if (!portsById.has(outputId) || busyOutputIds.has(outputId)) {
        throw new Error(`MIDI output ${outputId} is disconnected or in use`);
      }
      openOutputIds.add(outputId);
    },
    closeOutput(outputId) {
      queue.closeOutput(outputId);
      openOutputIds.delete(outputId);
    },
    addAudioBecomingNoisyListener(listener) {
      noisyListeners.add(listener);
      return () => noisyListeners.delete(listener);
    },

    connectOutput,
    connectOpenOutput(port) {
      openOutputIds.add(port.id);
      connectOutput(port);
    },
    disconnectOutput(outputId) {
      portsById.delete(outputId);
      openOutputIds.delete(outputId);
      queue.removeOutput(outputId);
      emitOutputs();
    },
    setOutputBusy(outputId, isBusy) {
      if (isBusy) busyOutputIds.add(outputId);
      else busyOutputIds.delete(outputId);
    },
    isOutputOpen: (outputId) => openOutputIds.has(outputId),
    emitAudioBecomingNoisy: () => noisyListeners.forEach((listener) => listener()),
    getSentMessages: () => [...queue.getSnapshot().sentMessages],
    getPendingMessages: () => [...queue.getSnapshot().pendingMessages],
    getSoundingNotes: () => queue.getSnapshot().soundingNotes,
  };
}
