import path from 'node:path';

import {
  compareValues,
  type ExpectedPreset,
  importCorpusFile,
  readExpectedResults,
} from './expectedResults';
import type { ImportedChord } from '../../src/formats/importedFile';
import { reduceNotes } from '../../src/formats/reduceNotes';
import { isMidiNote, normalizeNotes } from '../../src/music/notes';
import { MAX_VOICING_NAME_LENGTH } from '../../src/types/limits';
import { truncateText } from '../../src/utils/text';

/** Checks each preset's verdict, notes and names. Returns failure messages. */
export function checkPresets(corpusDirectory: string): string[] {
  const failuresByFile = readExpectedResults(corpusDirectory).presets.map((expected) =>
    checkPreset(path.join(corpusDirectory, expected.file), expected),
  );
  const passedCount = failuresByFile.filter((failures) => failures.length === 0).length;
  console.log(`Presets: ${passedCount} of ${failuresByFile.length} as expected`);
  return failuresByFile.flat();
}

function checkPreset(filePath: string, { file, accept, chords = [] }: ExpectedPreset): string[] {
  const result = importCorpusFile(filePath, 'groupOnsets');
  if (result.kind !== 'preset' || !accept) {
    return compareValues(`${file}: verdict`, result.kind, accept ? 'preset' : 'malformedFile');
  }

  const expectedChords = listExpectedChords(chords);
  // The corpus has no expected value for a detected name.
  const actualChords = result.chords.map(({ name, notes }, index) => ({
    name: expectedChords.at(index)?.name === '' ? '' : name,
    notes,
  }));
  return compareValues(`${file}: chords`, actualChords, expectedChords);
}

function listExpectedChords(fileChords: readonly ImportedChord[]): ImportedChord[] {
  const chords = fileChords.map(({ name, notes }) => ({
    name: truncateText(name, MAX_VOICING_NAME_LENGTH),
    notes: reduceNotes(normalizeNotes(notes.filter(isMidiNote))),
  }));
  const chordTexts = chords.map((chord) => JSON.stringify(chord));
  return chords.filter((_, index) => chordTexts.indexOf(chordTexts[index]) === index);
}
