import type { PresetEntry } from './presetEntries';
import { readMpcPreset } from './readMpcPreset';
import { readXmlPreset } from './readXmlPreset';
import { analyzeNotes } from '../../music/chords/analyzeNotes';
import { getNotesKey, isMidiNote, normalizeNotes } from '../../music/notes';
import {
  MAX_IMPORT_NOTE_COUNT,
  MAX_VOICING_NAME_LENGTH,
  MAX_VOICING_NOTE_COUNT,
} from '../../types/limits';
import { sanitizeText } from '../../utils/sanitizeText';
import { countCodePoints, truncateText } from '../../utils/text';
import { decodeText } from '../decodeText';
import { type ImportedChord, type ImportedPreset, listCountedAdjustment } from '../importedFile';
import { ImportError } from '../importError';
import { reduceNotes } from '../reduceNotes';

/** Reads a Ripchord, Akai MPC or Scaler preset. Throws ImportError. */
export function readPreset(bytes: Uint8Array): ImportedPreset {
  const fileEntries = readEntries(bytes);
  const fileNotes = fileEntries.flatMap((entry) => entry.notes);
  if (fileNotes.length > MAX_IMPORT_NOTE_COUNT) {
    throw new ImportError('tooManyNotes', `Note count exceeds ${MAX_IMPORT_NOTE_COUNT}`);
  }
  const entries = fileEntries
    .map(({ name, notes }) => ({
      name: sanitizeText(name.trim()),
      notes: normalizeNotes(notes).filter(isMidiNote),
    }))
    .filter(({ notes }) => notes.length > 0);
  if (entries.length === 0) {
    throw new ImportError('noNotes', `None of ${fileEntries.length} entries has a note in 0-127`);
  }
  const chords = removeDuplicateChords(entries.map(createChord));

  const droppedNotes = fileNotes.filter((note) => !isMidiNote(note));
  const largeEntries = entries.filter(({ notes }) => notes.length > MAX_VOICING_NOTE_COUNT);
  const unnamedEntries = entries.filter(({ name }) => name === '');
  const longNameEntries = entries.filter(
    ({ name }) => countCodePoints(name) > MAX_VOICING_NAME_LENGTH,
  );
  return {
    kind: 'preset',
    chords,
    adjustments: [
      ...listCountedAdjustment('emptyEntriesSkipped', fileEntries.length - entries.length),
      ...listCountedAdjustment('duplicateEntriesSkipped', entries.length - chords.length),
      ...listCountedAdjustment('outOfRangeNotesDropped', droppedNotes.length),
      ...listCountedAdjustment('largeChordsReduced', largeEntries.length),
      ...listCountedAdjustment('missingNamesDetected', unnamedEntries.length),
      ...listCountedAdjustment('longNamesShortened', longNameEntries.length),
    ],
  };
}

/** Equal for two chords with the same name and notes. */
export function getChordKey({ name, notes }: ImportedChord): string {
  return `${getNotesKey(notes)} ${name}`;
}

function readEntries(bytes: Uint8Array): PresetEntry[] {
  if (bytes.length === 0) throw new ImportError('emptyFile', 'Byte count is 0');

  const text = decodeText(bytes)?.trimStart();
  if (text?.startsWith('<')) return readXmlPreset(text);
  if (text?.startsWith('{')) return readMpcPreset(text);
  throw new ImportError('unknownFormat', 'Content is not MIDI, XML or a JSON object');
}

function createChord(entry: PresetEntry): ImportedChord {
  const notes = reduceNotes(entry.notes);
  return {
    name: truncateText(entry.name || analyzeNotes(notes).name, MAX_VOICING_NAME_LENGTH),
    notes,
  };
}

function removeDuplicateChords(chords: readonly ImportedChord[]): ImportedChord[] {
  return Array.from(new Map(chords.map((chord) => [getChordKey(chord), chord])).values());
}
