import { getCardMuteReason, isDrumPresetLocked, isFeatureLocked } from './locks';
import type { Song } from '../types/song';
import type { VoicingsById } from '../types/voicing';
import { mapItems, mergeChanges } from '../utils/immutable';

/**
 * Returns the song to arrange: muted cards become rests of the same length, and locked drums and
 * bass are off. The result must never be saved. Returns `song` itself when nothing is locked.
 */
export function silenceLockedItems(song: Song, voicingsById: VoicingsById, isPro: boolean): Song {
  const sections = mapItems(song.sections, (section) =>
    mergeChanges(section, {
      drumPresetId: isDrumPresetLocked(section.drumPresetId, isPro) ? null : section.drumPresetId,
      bassEnabled: section.bassEnabled && !isFeatureLocked('bass', isPro),
      cards: mapItems(section.cards, (card) =>
        getCardMuteReason(card, voicingsById, isPro) ? { ...card, voicingId: null } : card,
      ),
    }),
  );
  return mergeChanges(song, { sections });
}
