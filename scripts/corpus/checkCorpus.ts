// Usage: npm run check:corpus -- <corpus directory>
import { existsSync } from 'node:fs';
import path from 'node:path';

import { checkChordDetection } from './checkChordDetection';
import { checkMidiFiles } from './checkMidiFiles';
import { checkPresets } from './checkPresets';
import { checkSuggestions } from './checkSuggestions';

const CHECKS = [checkMidiFiles, checkPresets, checkChordDetection, checkSuggestions];

function checkCorpus(corpusDirectory: string): string[] {
  if (!existsSync(path.join(corpusDirectory, 'expected.json'))) {
    return [`No expected.json in "${corpusDirectory}". Usage: npm run check:corpus -- <directory>`];
  }
  return CHECKS.flatMap((runCheck) => runCheck(corpusDirectory));
}

const failures = checkCorpus(process.argv[2] ?? '.');
console.log([...failures, `Failures: ${failures.length}`].join('\n'));
process.exitCode = failures.length === 0 ? 0 : 1;
