import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Note } from 'tonal';
import * as z from 'zod/mini';

import { encodeProgression, type Triad, type TriadIndex } from '../../src/music/prediction/triads';

const CORPUS_FILE_PATH = 'progressions/billboard-train.jsonl';
const MAJOR_SHORTHAND_PATTERN = /^(maj|7|9|11|13)/;

const songSchema = z.object({
  artist: z.string(),
  tonic: z.number(),
  sections: z.array(z.object({ chords: z.array(z.string()) })),
});

export interface CorpusSong {
  artist: string;
  tonic: number;
  progression: TriadIndex[];
}

/** Reduces a Harte symbol such as `Ab:min7/b3`. Returns null unless it is major or minor. */
function parseTriad(symbol: string): Triad | null {
  const [rootName, shorthand] = symbol.split(':');
  const root = Note.chroma(rootName);
  if (shorthand.startsWith('min')) return { root, quality: 'minor' };
  return MAJOR_SHORTHAND_PATTERN.test(shorthand) ? { root, quality: 'major' } : null;
}

function parseSong(line: string): CorpusSong {
  const { artist, tonic, sections } = songSchema.parse(JSON.parse(line));
  const triads = sections.flatMap(({ chords }) =>
    chords.flatMap((symbol) => parseTriad(symbol) ?? []),
  );
  return { artist, tonic, progression: encodeProgression(triads) };
}

/** Omits songs without a major or minor chord. */
export function readCorpusSongs(corpusDirectory: string): CorpusSong[] {
  return readFileSync(path.join(corpusDirectory, CORPUS_FILE_PATH), 'utf8')
    .trim()
    .split('\n')
    .map(parseSong)
    .filter((song) => song.progression.length > 0);
}
