import { listChordVoicings } from './chords/libraryChords';
import type { MusicalKey } from './keyDetection';
import { getPitchClass } from './notes';
import { FACTORY_VOICINGS_BY_ID } from '../seed/factoryVoicings';
import paletteTemplates from '../seed/paletteTemplates.json';
import progressionTemplates from '../seed/progressionTemplates.json';
import type { Voicing } from '../types/voicing';

interface TemplateRecord {
  id: string;
  name: string;
  description: string;
  voicingIds: string[];
}

export interface ChordTemplate extends Omit<TemplateRecord, 'voicingIds'> {
  /** One per pad in a palette, and one per bar in a progression. */
  voicings: Voicing[];
  freeTier: boolean;
}

function getShapeKey({ notes }: Voicing): string {
  return notes.map((note) => note - notes[0]).join(',');
}

/** Returns the factory voicing of the same shape on another root, in the library's own octave. */
function getTransposedVoicing(voicingId: string, semitones: number): Voicing {
  const voicing = FACTORY_VOICINGS_BY_ID.get(voicingId);
  if (!voicing) throw new RangeError(`Unknown voicingId "${voicingId}" in a template`);
  const notes = voicing.notes.map((note) => note + semitones);
  const transposedVoicing = listChordVoicings(getPitchClass(voicing.root + semitones), notes).find(
    (candidate) => getShapeKey(candidate) === getShapeKey(voicing),
  );
  if (!transposedVoicing) {
    throw new RangeError(
      `No factory voicing has the shape of "${voicingId}" ${semitones} semitones up`,
    );
  }
  return transposedVoicing;
}

function resolveTemplate(
  { voicingIds, ...fields }: TemplateRecord,
  semitones: number,
): ChordTemplate {
  const voicings = voicingIds.map((voicingId) => getTransposedVoicing(voicingId, semitones));
  return { ...fields, voicings, freeTier: voicings.every((voicing) => voicing.freeTier) };
}

/** Free templates come first. */
export function listPaletteTemplates(): ChordTemplate[] {
  return paletteTemplates.map((template) => resolveTemplate(template, 0));
}

/**
 * Free templates come first. They are stored in C major or A minor and move to the scale of `key`,
 * so that a new section agrees with the rest of its song.
 */
export function listProgressionTemplates(key: MusicalKey | null): ChordTemplate[] {
  const semitones = key?.scaleRoot ?? 0;
  return progressionTemplates.map((template) => resolveTemplate(template, semitones));
}
