import type { ImportedFile, ImportMode } from './importedFile';
import { ImportError } from './importError';
import { MAX_IMPORT_BYTE_COUNT, MAX_SONG_NAME_LENGTH } from '../types/limits';
import { truncateText } from '../utils/text';
import { hasMidiSignature, readMidiFile } from './midi/readMidiFile';
import { detectChords } from './midiImport/chordDetection/detectChords';
import { groupOnsets } from './midiImport/groupOnsets';
import {
  createCardLimitError,
  createSongCandidate,
  type SongCandidate,
} from './midiImport/songCandidate';
import { createImportTimeline } from './midiImport/timeline';
import { readPreset } from './presets/readPreset';

const DEFAULT_SONG_NAME = 'Imported song';

/** A MIDI file that is not a chord file. At least one candidate has a song. */
export interface ImportModeChoice {
  kind: 'modeChoice';
  candidates: Record<ImportMode, SongCandidate>;
}

/** Call it with the size that the picker reports, before the file is read. Throws ImportError. */
export function assertImportFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportError(
      'fileTooLarge',
      `byteCount ${byteCount} exceeds ${MAX_IMPORT_BYTE_COUNT}`,
    );
  }
}

/** Detects the format from `bytes`. Presets ignore `importMode`. Throws ImportError. */
export function parseImportFile(
  bytes: Uint8Array,
  fileName: string,
  importMode: ImportMode,
): ImportedFile {
  assertImportFileSize(bytes.length);
  if (!hasMidiSignature(bytes)) return readPreset(bytes);

  const timeline = createImportTimeline(readMidiFile(bytes));
  const sequence = importMode === 'groupOnsets' ? groupOnsets(timeline) : detectChords(timeline);
  const { song, cardCount } = createSongCandidate(getSongName(fileName), timeline, sequence);
  if (!song) throw createCardLimitError(cardCount);
  return song;
}

/**
 * Parses a file whose import mode is not chosen yet. Resolves with an ImportedFile for a preset or
 * a chord file, and otherwise with the result of both modes. Rejects with ImportError.
 *
 * `reportProgress` gets a fraction from 0 to 1 and is awaited between steps, so the UI can draw.
 */
export async function analyzeImportFile(
  bytes: Uint8Array,
  fileName: string,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<ImportedFile | ImportModeChoice> {
  assertImportFileSize(bytes.length);
  await reportProgress(0);
  if (!hasMidiSignature(bytes)) return readPreset(bytes);

  const name = getSongName(fileName);
  const midiFile = readMidiFile(bytes);
  await reportProgress(0.2);
  const timeline = createImportTimeline(midiFile);
  const onsetSequence = groupOnsets(timeline);
  await reportProgress(0.4);
  const grouped = createSongCandidate(name, timeline, onsetSequence);
  if (onsetSequence.isChordFile && grouped.song) return grouped.song;

  await reportProgress(0.6);
  const detected = createSongCandidate(name, timeline, detectChords(timeline));
  if (!grouped.song && !detected.song) throw createCardLimitError(detected.cardCount);
  return { kind: 'modeChoice', candidates: { groupOnsets: grouped, detectChords: detected } };
}

function getSongName(fileName: string): string {
  const baseName = fileName.replace(/\.[a-z]{1,4}$/i, '');
  return truncateText(baseName, MAX_SONG_NAME_LENGTH) || DEFAULT_SONG_NAME;
}
