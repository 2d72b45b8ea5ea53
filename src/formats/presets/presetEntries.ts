import { MAX_PRESET_ENTRY_COUNT } from '../../types/limits';
import { ImportError } from '../importError';

const INTEGER_PATTERN = /^\s*-?\d+\s*$/;

/** A chord as its file has it: the name can be blank, and the notes unsorted or out of range. */
export interface PresetEntry {
  name: string;
  notes: number[];
}

/** Accepts an integer or its decimal text. Throws ImportError for anything else. */
export function parsePresetNote(value: unknown): number {
  if (typeof value === 'number' && Number.isInteger(value)) return value;
  if (typeof value === 'string' && INTEGER_PATTERN.test(value)) return Number(value);
  const description = typeof value === 'object' ? 'of type object' : `"${String(value)}"`;
  throw new ImportError('damagedPreset', `Note ${description} is not an integer`);
}

export function assertPresetEntryCount(entryCount: number): void {
  if (entryCount > MAX_PRESET_ENTRY_COUNT) {
    throw new ImportError(
      'tooManyPresetEntries',
      `entryCount ${entryCount} exceeds ${MAX_PRESET_ENTRY_COUNT}`,
    );
  }
}
