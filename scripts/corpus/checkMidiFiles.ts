import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  compareValues,
  type ExpectedMidiFile,
  importCorpusCards,
  importCorpusFile,
  readExpectedResults,
} from './expectedResults';
import { readMidiFile } from '../../src/formats/midi/readMidiFile';
import { DRUM_CHANNEL } from '../../src/music/generalMidi';

/** The corpus allows either verdict on this file. The app refuses every truncated file. */
const TRUNCATED_FILE = 'midi/conformance/test-corrupt-file-missing-byte.mid';

/** Checks each file's verdict, note counts and chords. Returns failure messages. */
export function checkMidiFiles(corpusDirectory: string): string[] {
  const failuresByFile = readExpectedResults(corpusDirectory).midi.map((expected) =>
    checkMidiFile(path.join(corpusDirectory, expected.file), expected),
  );
  const passedCount = failuresByFile.filter((failures) => failures.length === 0).length;
  console.log(`MIDI files: ${passedCount} of ${failuresByFile.length} as expected`);
  return failuresByFile.flat();
}

function checkMidiFile(filePath: string, expected: ExpectedMidiFile): string[] {
  const { kind } = importCorpusFile(filePath, 'detectChords');
  const verdictFailures = compareValues(
    `${expected.file}: verdict`,
    kind,
    getExpectedKind(expected),
  );
  if (kind === 'malformedFile') return verdictFailures;

  const notes = readMidiFile(readFileSync(filePath)).tracks.flatMap((track) => track.notes);
  const pitchedNotes = notes.filter((note) => note.channel !== DRUM_CHANNEL);
  return [
    ...verdictFailures,
    ...compareValues(`${expected.file}: note count`, notes.length, expected.noteOnCount),
    ...compareValues(
      `${expected.file}: pitched note count`,
      pitchedNotes.length,
      expected.nonDrumNoteOnCount,
    ),
    ...checkChordFile(filePath, expected),
  ];
}

function getExpectedKind({ file, accept, nonDrumNoteOnCount }: ExpectedMidiFile): string {
  if (!accept || file === TRUNCATED_FILE) return 'malformedFile';
  return nonDrumNoteOnCount === 0 ? 'noNotes' : 'song';
}

function checkChordFile(filePath: string, { file, chords }: ExpectedMidiFile): string[] {
  if (!chords) return [];

  const expectedCards = chords.map(({ notes, startBeats, stepBeats }) => {
    const offsetBeats = startBeats - chords[0].startBeats;
    return {
      notes,
      beats: Math.max(1, Math.round(offsetBeats + stepBeats) - Math.round(offsetBeats)),
    };
  });
  const cards = importCorpusCards(filePath, 'groupOnsets').map(({ notes, beats }) => ({
    notes,
    beats,
  }));
  return compareValues(`${file}: cards`, cards, expectedCards);
}
