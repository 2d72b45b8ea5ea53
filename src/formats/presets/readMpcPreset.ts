import * as z from 'zod/mini';

import { ImportError } from '../importError';
import { assertPresetEntryCount, parsePresetNote, type PresetEntry } from './presetEntries';
import { parseJson } from '../../utils/parseJson';

// Array elements are validated afterwards, one at a time, so that a long invalid array fails fast.
const documentSchema = z.object({ progression: z.object({ chords: z.array(z.unknown()) }) });
const chordSchema = z.object({
  name: z.nullish(z.string()),
  notes: z.nullish(z.array(z.unknown())),
});

/** Reads an Akai MPC progression. */
export function readMpcPreset(text: string): PresetEntry[] {
  const json = parseJson(text);
  if (json === undefined) throw new ImportError('damagedPreset', 'text is not valid JSON');

  const result = documentSchema.safeParse(json);
  if (!result.success) throw new ImportError('unknownFormat', result.error.message);

  const { chords } = result.data.progression;
  assertPresetEntryCount(chords.length);
  return chords.map(readChord);
}

function readChord(chord: unknown, index: number): PresetEntry {
  const result = chordSchema.safeParse(chord);
  if (!result.success) {
    throw new ImportError('damagedPreset', `chords[${index}] is invalid: ${result.error.message}`);
  }
  return { name: result.data.name ?? '', notes: (result.data.notes ?? []).map(parsePresetNote) };
}
