import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod/mini';

import { type CorpusChord, parseHarteChord } from './harteChords';
import {
  type ClassifiedChord,
  classifyProgression,
} from '../../src/music/prediction/tonicFeatures';
import { encodeProgression, type TriadIndex } from '../../src/music/prediction/triads';

const CORPUS_FILE_PATH = 'progressions/billboard-train.jsonl';

const songSchema = z.object({
  artist: z.string(),
  tonic: z.number(),
  sections: z.array(
    z.object({ label: z.string(), chords: z.array(z.string()), tonic: z.optional(z.number()) }),
  ),
});

export interface CorpusSection {
  label: string;
  tonic: number;
  chords: CorpusChord[];
}

export interface CorpusSong {
  artist: string;
  /** The tonic of most of the song's chords. */
  tonic: number;
  sections: CorpusSection[];
  /** The song's major and minor chords. */
  progression: TriadIndex[];
}

function parseSong(line: string): CorpusSong {
  const song = songSchema.parse(JSON.parse(line));
  const sections = song.sections.map(({ label, chords, tonic = song.tonic }) => ({
    label,
    tonic,
    chords: chords.map(parseHarteChord),
  }));
  const triads = sections.flatMap(({ chords }) => chords.flatMap(({ triad }) => triad ?? []));
  return { ...song, sections, progression: encodeProgression(triads) };
}

export function classifySections(sections: readonly CorpusSection[]): ClassifiedChord[] {
  return classifyProgression(sections.flatMap(({ chords }) => chords));
}

/** Omits songs without a major or minor chord. */
export function readCorpusSongs(corpusDirectory: string): CorpusSong[] {
  return readFileSync(path.join(corpusDirectory, CORPUS_FILE_PATH), 'utf8')
    .trim()
    .split('\n')
    .map(parseSong)
    .filter((song) => song.progression.length > 0);
}
