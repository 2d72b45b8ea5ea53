import drumPresets from './drumPresets.json';
import strumFeels from './strumFeels.json';
import type { DrumPreset, StrumFeel } from '../types/presets';

export const STRUM_FEELS = strumFeels as readonly StrumFeel[];
export const DRUM_PRESETS: readonly DrumPreset[] = drumPresets;
export const DEFAULT_STRUM_FEEL_ID = 'up';

const STRUM_FEELS_BY_ID = new Map(STRUM_FEELS.map((strumFeel) => [strumFeel.id, strumFeel]));
const DRUM_PRESETS_BY_ID = new Map(DRUM_PRESETS.map((drumPreset) => [drumPreset.id, drumPreset]));

export function isStrumFeelId(id: string): boolean {
  return STRUM_FEELS_BY_ID.has(id);
}

export function isDrumPresetId(id: string): boolean {
  return DRUM_PRESETS_BY_ID.has(id);
}

export function getStrumFeel(id: string): StrumFeel {
  const strumFeel = STRUM_FEELS_BY_ID.get(id);
  if (!strumFeel) throw new Error(`Unknown strum feel id "${id}"`);
  return strumFeel;
}

export function getDrumPreset(id: string): DrumPreset {
  const drumPreset = DRUM_PRESETS_BY_ID.get(id);
  if (!drumPreset) throw new Error(`Unknown drum preset id "${id}"`);
  return drumPreset;
}
