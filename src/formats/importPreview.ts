import type { ImportedSong } from './importedFile';
import { createSongFromImport } from './importRecords';
import { arrangeSequencePreview } from '../music/arrangement/previews';
import type { Arrangement } from '../types/arrangement';

/** One-beat cards at the fastest tempo fill a sequence preview with this many. */
const MAX_PREVIEW_CARD_COUNT = 64;

/** Arranges the start of a song that is not stored yet. */
export function arrangeImportPreview(importedSong: ImportedSong): Arrangement {
  const excerpt = { ...importedSong, cards: importedSong.cards.slice(0, MAX_PREVIEW_CARD_COUNT) };
  const { song, newVoicings } = createSongFromImport(excerpt, new Map(), new Date());
  const voicingsById = new Map(newVoicings.map((voicing) => [voicing.id, voicing]));
  return arrangeSequencePreview(song, song.sections[0].cards, voicingsById);
}
