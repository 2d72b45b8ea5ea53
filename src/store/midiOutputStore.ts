import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import {
  getDefaultOutputSettings,
  type MidiOutputSettings,
  readOutputSettings,
  type SettingsByOutputId,
  writeOutputSettings,
} from './midiOutputSettings';
import { MIDDLE_C } from '../music/notes';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { MidiOut } from '../services/midi/midiOut';
import type { MidiOutput, MidiPort } from '../types/midi';

const TEST_NOTE_VELOCITY = 100;
const TEST_NOTE_DURATION_MS = 400;

export interface ConnectedMidiOutput extends MidiOutput {
  /** `failed` usually means that another app holds the output. */
  status: 'closed' | 'opening' | 'open' | 'failed';
}

interface MidiOutputState {
  isSupported: boolean;
  outputs: readonly ConnectedMidiOutput[];
  /** The enabled, open outputs. The array keeps its identity until one of them changes. */
  activeOutputs: readonly MidiOutput[];
  /** Restores the settings and tracks connections from then on. Call once, at launch. */
  loadOutputs(): Promise<void>;
  updateOutput(outputId: string, changes: Partial<MidiOutputSettings>): Promise<void>;
  /** Opens a `failed` output again. */
  retryOutput(outputId: string): Promise<void>;
  sendTestNote(outputId: string): void;
}

export type MidiOutputStore = StoreApi<MidiOutputState>;

interface MidiOutputStoreOptions {
  midiOut: MidiOut;
  keyValueStorage: KeyValueStorage;
  /** Called once for each disconnection that removes active outputs. */
  onOutputLost(): void;
  /** Reading or saving the settings failed. Changes stay in effect and are saved with the next one. */
  onStorageError(error: unknown): void;
}

export function createMidiOutputStore({
  midiOut,
  keyValueStorage,
  onOutputLost,
  onStorageError,
}: MidiOutputStoreOptions): MidiOutputStore {
  /** The latest open request of each output. An earlier one may predate a reconnection. */
  const openRequestsById = new Map<string, Promise<void>>();
  const settingsById: SettingsByOutputId = {};

  const store = createStore<MidiOutputState>(() => ({
    isSupported: midiOut.isSupported(),
    outputs: [],
    activeOutputs: [],
    loadOutputs,
    updateOutput,
    retryOutput: applyEnabledSetting,
    sendTestNote,
  }));

  function findOutput(outputId: string): ConnectedMidiOutput | undefined {
    return store.getState().outputs.find(({ id }) => id === outputId);
  }

  function setOutputs(outputs: ConnectedMidiOutput[]): void {
    const activeOutputs = outputs.filter(({ enabled, status }) => enabled && status === 'open');
    const isUnchanged = shallow<readonly MidiOutput[]>(
      activeOutputs,
      store.getState().activeOutputs,
    );
    store.setState(isUnchanged ? { outputs } : { outputs, activeOutputs });
  }

  function patchOutput(outputId: string, changes: Partial<ConnectedMidiOutput>): void {
    const { outputs } = store.getState();
    setOutputs(
      outputs.map((output) => (output.id === outputId ? { ...output, ...changes } : output)),
    );
  }

  async function openOutput(outputId: string): Promise<void> {
    patchOutput(outputId, { status: 'opening' });
    const request = midiOut.openOutput(outputId);
    openRequestsById.set(outputId, request);
    const [result] = await Promise.allSettled([request]);
    if (openRequestsById.get(outputId) !== request) return;

    patchOutput(outputId, { status: result.status === 'fulfilled' ? 'open' : 'failed' });
    if (findOutput(outputId)?.enabled === false) closeOutput(outputId);
  }

  function closeOutput(outputId: string): void {
    midiOut.closeOutput(outputId);
    patchOutput(outputId, { status: 'closed' });
  }

  async function applyEnabledSetting(outputId: string): Promise<void> {
    const output = findOutput(outputId);
    if (!output || output.status === 'opening') return;
    if (output.enabled && output.status !== 'open') await openOutput(outputId);
    else if (!output.enabled && output.status !== 'closed') closeOutput(outputId);
  }

  function createOutput(port: MidiPort): ConnectedMidiOutput {
    const settings = settingsById[port.id] ?? getDefaultOutputSettings(port);
    return { ...port, ...settings, status: 'closed' };
  }

  async function applyPorts(ports: MidiPort[]): Promise<void> {
    const portIds = new Set(ports.map(({ id }) => id));
    const isOutputLost = store.getState().activeOutputs.some(({ id }) => !portIds.has(id));
    const newPorts = ports.filter(({ id }) => !findOutput(id));

    setOutputs(ports.map((port) => findOutput(port.id) ?? createOutput(port)));
    if (isOutputLost) onOutputLost();
    await Promise.all(newPorts.map(({ id }) => applyEnabledSetting(id)));
  }

  async function loadOutputs(): Promise<void> {
    if (!store.getState().isSupported) return;
    try {
      Object.assign(settingsById, await readOutputSettings(keyValueStorage));
    } catch (error) {
      onStorageError(error);
    }
    midiOut.addOutputsListener((ports) => void applyPorts(ports));
    // listOutputs rejects when the system's MIDI service cannot be started.
    await midiOut.listOutputs().then(applyPorts, () => store.setState({ isSupported: false }));
  }

  async function updateOutput(
    outputId: string,
    changes: Partial<MidiOutputSettings>,
  ): Promise<void> {
    const output = findOutput(outputId);
    if (!output) return;
    const { channel, clockOut, enabled } = { ...output, ...changes };
    settingsById[outputId] = { channel, clockOut, enabled };

    // Subscribers run before the output closes, so that they can still send it a Stop message.
    patchOutput(outputId, changes);
    await Promise.all([
      applyEnabledSetting(outputId),
      writeOutputSettings(keyValueStorage, settingsById).catch(onStorageError),
    ]);
  }

  function sendTestNote(outputId: string): void {
    const output = findOutput(outputId);
    if (!output) return;
    const destination = { outputId, channel: output.channel };
    midiOut.noteOn(destination, MIDDLE_C, TEST_NOTE_VELOCITY);
    midiOut.noteOff(destination, MIDDLE_C, performance.now() + TEST_NOTE_DURATION_MS);
  }

  return store;
}
