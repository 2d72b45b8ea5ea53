import { analyzeNotes } from './chords/analyzeNotes';
import { getNotesKey, isMidiNote, normalizeNotes } from './notes';
import { MAX_VOICING_NAME_LENGTH, MAX_VOICING_NOTE_COUNT } from '../types/limits';
import type { Voicing, VoicingsById } from '../types/voicing';
import { createId } from '../utils/createId';
import { truncateText } from '../utils/text';

interface ChordNotes {
  notes: readonly number[];
  name?: string;
}

interface ResolvedVoicings {
  /** One ID per chord, in input order. */
  voicingIds: string[];
  newVoicings: Voicing[];
}

/**
 * A blank `name` becomes the detected name and a long one is truncated.
 * Throws a RangeError unless `notes` holds 1-8 distinct MIDI notes.
 */
export function createCustomVoicing(notes: readonly number[], name: string, now: Date): Voicing {
  const sortedNotes = normalizeNotes(notes);
  if (sortedNotes.length > MAX_VOICING_NOTE_COUNT || !sortedNotes.every(isMidiNote)) {
    throw new RangeError(
      `notes [${sortedNotes.join(', ')}] must be at most ${MAX_VOICING_NOTE_COUNT} integers in 0-127`,
    );
  }
  const analysis = analyzeNotes(sortedNotes);
  return {
    ...analysis,
    id: createId(),
    name: truncateText(name, MAX_VOICING_NAME_LENGTH) || analysis.name,
    notes: sortedNotes,
    isFactory: false,
    createdAt: now.toISOString(),
  };
}

/** Of several voicings with the same notes, keeps the first free one, or else the first. */
function indexVoicingsByNotes(voicingsById: VoicingsById): Map<string, Voicing> {
  const voicingsByNotesKey = new Map<string, Voicing>();
  for (const voicing of voicingsById.values()) {
    const notesKey = getNotesKey(voicing.notes);
    const indexedVoicing = voicingsByNotesKey.get(notesKey);
    if (!indexedVoicing || (voicing.freeTier && !indexedVoicing.freeTier)) {
      voicingsByNotesKey.set(notesKey, voicing);
    }
  }
  return voicingsByNotesKey;
}

/** Lists the voicings that have exactly `notes`, for the builder's duplicate notice. */
export function findVoicingsWithNotes(
  voicings: readonly Voicing[],
  notes: readonly number[],
): Voicing[] {
  const sortedNotes = normalizeNotes(notes);
  return voicings.filter(
    (voicing) =>
      voicing.notes.length === sortedNotes.length &&
      voicing.notes.every((note, index) => note === sortedNotes[index]),
  );
}

/** Reuses a voicing with the same notes, or else creates one custom voicing per note set. */
export function resolveVoicings(
  chords: readonly ChordNotes[],
  voicingsById: VoicingsById,
  now: Date,
): ResolvedVoicings {
  const voicingsByNotesKey = indexVoicingsByNotes(voicingsById);
  const voicingIds: string[] = [];
  const newVoicings: Voicing[] = [];
  for (const { notes, name = '' } of chords) {
    const notesKey = getNotesKey(notes);
    let voicing = voicingsByNotesKey.get(notesKey);
    if (!voicing) {
      voicing = createCustomVoicing(notes, name, now);
      voicingsByNotesKey.set(notesKey, voicing);
      newVoicings.push(voicing);
    }
    voicingIds.push(voicing.id);
  }
  return { voicingIds, newVoicings };
}
