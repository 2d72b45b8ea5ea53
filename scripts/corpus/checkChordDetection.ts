import { readFileSync } from 'node:fs';
import path from 'node:path';

import { measureChordAgreement } from './chordAgreement';
import { importCorpusCards, readExpectedResults } from './expectedResults';
import { readMidiFile } from '../../src/formats/midi/readMidiFile';
import { createImportTimeline } from '../../src/formats/midiImport/timeline';

const MIN_MEAN_AGREEMENT = 0.94;
const MAX_MEDIAN_CARD_COUNT = 150;

/** Compares detected chords with POP909's machine-extracted labels. Returns failure messages. */
export function checkChordDetection(corpusDirectory: string): string[] {
  console.log('Chord detection:');
  const results = readExpectedResults(corpusDirectory)
    .midi.filter((expected) => expected.annotationFiles)
    .map((expected) => measureSong(path.join(corpusDirectory, expected.file)));

  const meanAgreement =
    results.reduce((total, result) => total + result.agreement, 0) / results.length;
  const cardCounts = results
    .map((result) => result.cardCount)
    .sort((first, second) => first - second);
  const medianCardCount = cardCounts[Math.floor(cardCounts.length / 2)];
  console.log(
    `  mean agreement ${formatPercentage(meanAgreement)}, median ${medianCardCount} cards`,
  );

  const failures: string[] = [];
  if (meanAgreement < MIN_MEAN_AGREEMENT) {
    failures.push(`Mean chord agreement ${meanAgreement} is below ${MIN_MEAN_AGREEMENT}`);
  }
  if (medianCardCount > MAX_MEDIAN_CARD_COUNT) {
    failures.push(`Median card count ${medianCardCount} exceeds ${MAX_MEDIAN_CARD_COUNT}`);
  }
  return failures;
}

function measureSong(filePath: string): { agreement: number; cardCount: number } {
  const cards = importCorpusCards(filePath, 'detectChords');
  const timeline = createImportTimeline(readMidiFile(readFileSync(filePath)));
  const labelText = readFileSync(filePath.replace(/\.mid$/, '.chord_midi.txt'), 'utf8');
  const agreement = measureChordAgreement(cards, timeline, labelText);
  console.log(
    `  ${path.basename(filePath)}: ${formatPercentage(agreement)}, ${cards.length} cards`,
  );
  return { agreement, cardCount: cards.length };
}

function formatPercentage(fraction: number): string {
  return `${(fraction * 100).toFixed(1)}%`;
}
