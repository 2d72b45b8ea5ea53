import { decodeWav } from './wav';
import sampleManifest from '../../assets/samples/manifest.json';
import type { Instrument } from '../types/song';

export type SampleSetName = Instrument | 'bass' | 'drums';

export interface SampleLoader {
  /** Resolves with the bytes of `assets/samples/<sampleName>.wav`. */
  loadSampleBytes(sampleName: string): Promise<Uint8Array>;
}

interface SampleManifestEntry {
  name: string;
  note: number;
  /** Measured deviation of the recording from the equal-tempered pitch of `note`. */
  tuningCents: number;
}

export interface Sample extends SampleManifestEntry {
  pcm: Int16Array;
}

export interface SampleBank {
  /** Reads a set on first use and retains it. A failed read is retried by the next call. */
  loadSampleSet(setName: SampleSetName): Promise<Sample[]>;
}

export function createSampleBank(sampleLoader: SampleLoader): SampleBank {
  const sampleSets = new Map<SampleSetName, Promise<Sample[]>>();

  async function loadSample(entry: SampleManifestEntry): Promise<Sample> {
    return { ...entry, pcm: decodeWav(await sampleLoader.loadSampleBytes(entry.name)) };
  }

  return {
    async loadSampleSet(setName) {
      const sampleSet =
        sampleSets.get(setName) ?? Promise.all(sampleManifest[setName].map(loadSample));
      sampleSets.set(setName, sampleSet);
      try {
        return await sampleSet;
      } catch (error) {
        sampleSets.delete(setName);
        throw error;
      }
    },
  };
}

export function findNearestSample(samples: readonly Sample[], note: number): Sample {
  return samples.reduce((nearest, sample) =>
    Math.abs(sample.note - note) < Math.abs(nearest.note - note) ? sample : nearest,
  );
}
