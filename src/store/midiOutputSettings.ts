import * as z from 'zod/mini';

import { createIntegerSchema } from '../formats/recordSchemas';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { MIDI_CHANNEL_RANGE } from '../types/limits';
import type { MidiOutput, MidiPort } from '../types/midi';
import { parseJson } from '../utils/parseJson';

export type MidiOutputSettings = Pick<MidiOutput, 'channel' | 'clockOut' | 'enabled'>;
export type SettingsByOutputId = Partial<Record<string, MidiOutputSettings>>;

const STORAGE_KEY = 'midiOutputs';

const settingsSchema = z.record(
  z.string(),
  z.object({
    channel: createIntegerSchema(MIDI_CHANNEL_RANGE),
    clockOut: z.boolean(),
    enabled: z.boolean(),
  }),
);

export function getDefaultOutputSettings(port: MidiPort): MidiOutputSettings {
  return { channel: MIDI_CHANNEL_RANGE.min, clockOut: false, enabled: port.kind !== 'virtual' };
}

/** Invalid stored text counts as no settings. A storage failure rejects. */
export async function readOutputSettings(storage: KeyValueStorage): Promise<SettingsByOutputId> {
  const json = await storage.getItem(STORAGE_KEY);
  return settingsSchema.safeParse(parseJson(json)).data ?? {};
}

/** Merges with the stored settings, so a failed read at launch cannot erase other outputs. */
export async function writeOutputSettings(
  storage: KeyValueStorage,
  settingsById: SettingsByOutputId,
): Promise<void> {
  const storedSettings = await readOutputSettings(storage);
  await storage.setItem(STORAGE_KEY, JSON.stringify({ ...storedSettings, ...settingsById }));
}
