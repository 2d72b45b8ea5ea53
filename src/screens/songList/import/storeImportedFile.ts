import type { ImportedFile, ImportedPreset, ImportedSong } from '../../../formats/importedFile';
import { createSongFromImport, createVoicingsFromPreset } from '../../../formats/importRecords';
import type { DataStores } from '../../../store/dataStores';
import type { Voicing } from '../../../types/voicing';

export type SongImportResult = ImportedSong & { songId: string };
/** `newVoicings` omits the chords that were already in My Chords. */
export type PresetImportResult = ImportedPreset & { newVoicings: readonly Voicing[] };
export type ImportResult = SongImportResult | PresetImportResult;

/** Stores the song, or the preset's chords, in one transaction. */
export async function storeImportedFile(
  importedFile: ImportedFile,
  { songListStore, voicingStore }: DataStores,
): Promise<ImportResult> {
  const { voicingsById, addVoicings } = voicingStore.getState();

  if (importedFile.kind === 'song') {
    const { song, newVoicings } = createSongFromImport(importedFile, voicingsById, new Date());
    await songListStore.getState().addSong(song, newVoicings);
    return { ...importedFile, songId: song.id };
  }

  const newVoicings = createVoicingsFromPreset(importedFile, voicingsById, new Date());
  await addVoicings(newVoicings);
  return { ...importedFile, newVoicings };
}
