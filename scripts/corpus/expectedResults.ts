import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ImportedCard, ImportedFile, ImportMode } from '../../src/formats/importedFile';
import { ImportError, type ImportErrorCode } from '../../src/formats/importError';
import { parseImportFile } from '../../src/formats/parseImportFile';

export interface ExpectedMidiFile {
  file: string;
  accept: boolean;
  noteOnCount?: number;
  nonDrumNoteOnCount?: number;
  chords?: { notes: number[]; startBeats: number; stepBeats: number }[];
  annotationFiles?: string[];
}

export interface ExpectedPreset {
  file: string;
  accept: boolean;
  /** As written in the file. */
  chords?: { name: string; notes: number[] }[];
}

/** The content of the corpus's `expected.json`. Paths are relative to the corpus directory. */
interface ExpectedResults {
  midi: ExpectedMidiFile[];
  presets: ExpectedPreset[];
}

export function readExpectedResults(corpusDirectory: string): ExpectedResults {
  return JSON.parse(readFileSync(path.join(corpusDirectory, 'expected.json'), 'utf8'));
}

/** When the importer refuses the file, `kind` is the error code. */
export function importCorpusFile(
  filePath: string,
  importMode: ImportMode,
): ImportedFile | { kind: ImportErrorCode } {
  try {
    return parseImportFile(readFileSync(filePath), path.basename(filePath), importMode);
  } catch (error) {
    if (error instanceof ImportError) return { kind: error.code };
    throw error;
  }
}

/** Returns no cards unless the file imports as a song. */
export function importCorpusCards(filePath: string, importMode: ImportMode): ImportedCard[] {
  const result = importCorpusFile(filePath, importMode);
  return result.kind === 'song' ? result.cards : [];
}

/** Returns one failure message when the values differ, and otherwise none. */
export function compareValues(label: string, actual: unknown, expected: unknown): string[] {
  const [actualText, expectedText] = [JSON.stringify(actual), JSON.stringify(expected)];
  return actualText === expectedText ? [] : [`${label} is ${actualText}, expected ${expectedText}`];
}
