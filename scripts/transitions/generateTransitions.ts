// Usage: npm run generate:transitions -- <corpus directory>
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

import { fitTransitionModel } from './fitTransitionModel';
import { readCorpusSongs } from './progressionCorpus';
import type { DataCredit } from '../../src/types/transitions';

const OUTPUT_PATH = path.join(__dirname, '../../src/seed/transitions.json');

const CREDITS: DataCredit[] = [
  {
    title: 'McGill Billboard chord annotations',
    authors: 'John Ashley Burgoyne, Jonathan Wild, Ichiro Fujinaga and their annotators',
    license: 'CC0',
    url: 'https://github.com/smashub/choco',
  },
  {
    title: 'ChoCo, the Chord Corpus',
    authors:
      'Jacopo de Berardinis, Albert Meroño-Peñuela, Andrea Poltronieri and Valentina Presutti',
    license: 'CC BY 4.0',
    url: 'https://github.com/smashub/choco',
  },
];

async function generateTransitions(corpusDirectory: string | undefined): Promise<void> {
  if (!corpusDirectory) throw new Error('Missing argument: corpus directory');
  const songs = readCorpusSongs(corpusDirectory);
  const json = JSON.stringify({ credits: CREDITS, model: fitTransitionModel(songs) });
  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(json, formatOptions));
  console.log(`Fitted ${songs.length} songs and wrote ${OUTPUT_PATH}`);
}

void generateTransitions(process.argv[2]);
