import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createIntegerSchema } from '../formats/recordSchemas';
import { DEFAULT_TEMPO } from '../music/song/songRecords';
import { DEFAULT_STRUM_FEEL_ID, isStrumFeelId } from '../seed/factoryPresets';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { THEME_PRESET_IDS } from '../theme/themes';
import { MIDI_OFFSET_MS_RANGE, TEMPO_RANGE } from '../types/limits';
import { INSTRUMENTS } from '../types/song';
import { parseJson } from '../utils/parseJson';

export const SETTINGS_STORAGE_KEY = 'settings';

/** A missing or invalid field takes its default without affecting the other fields. */
const settingsSchema = z.object({
  themePresetId: z.catch(z.enum(THEME_PRESET_IDS), 'default'),
  isHapticsEnabled: z.catch(z.boolean(), true),
  isTourCompleted: z.catch(z.boolean(), false),
  jamTempo: z.catch(createIntegerSchema(TEMPO_RANGE), DEFAULT_TEMPO),
  jamStrumFeelId: z.catch(z.string().check(z.refine(isStrumFeelId)), DEFAULT_STRUM_FEEL_ID),
  jamInstrument: z.catch(z.enum(INSTRUMENTS), 'piano'),
  isSustainEnabled: z.catch(z.boolean(), false),
  hasAutoEnabledSustain: z.catch(z.boolean(), false),
  isLocalSoundEnabled: z.catch(z.boolean(), true),
  midiOffsetMs: z.catch(createIntegerSchema(MIDI_OFFSET_MS_RANGE), 0),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsState extends Settings {
  updateSettings: (changes: Partial<Settings>) => void;
}

export async function loadSettingsStore(
  storage: KeyValueStorage,
  onSaveError: (error: unknown) => void,
): Promise<StoreApi<SettingsState>> {
  const storedValue = parseJson(await storage.getItem(SETTINGS_STORAGE_KEY));
  const settings = settingsSchema.safeParse(storedValue).data ?? settingsSchema.parse({});

  return createStore<SettingsState>((set, get) => ({
    ...settings,
    updateSettings: (changes) => {
      set(changes);
      storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(get())).catch(onSaveError);
    },
  }));
}
