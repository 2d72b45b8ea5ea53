import { getNewCardSettings } from '../../entitlement/unlockedSettings';
import { useSongEdit } from '../../hooks/useSongEdit';
import { useStores } from '../../hooks/useStores';
import { addCards } from '../../music/song/cardEdits';

/**
 * The returned function appends a card for each voicing ID (null for a rest) as one undo step.
 * It returns false when the edit is refused.
 */
export function useAddCards(sectionId: string): (voicingIds: (string | null)[]) => boolean {
  const { entitlementStore } = useStores();
  const editSong = useSongEdit();

  return (voicingIds) => {
    const { isPro } = entitlementStore.getState();
    const newCards = voicingIds.map((voicingId) => ({ voicingId }));
    return editSong((song) =>
      addCards(song, sectionId, newCards, (previousCard) =>
        getNewCardSettings(previousCard, isPro),
      ),
    );
  };
}
