import { isDrumPresetLocked } from '../../../entitlement/locks';
import { useProGate } from '../../../hooks/useProGate';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useIsPro } from '../../../hooks/useStores';
import { arrangeDrumPreview } from '../../../music/arrangement/previews';
import { updateSection } from '../../../music/song/sectionEdits';
import { useSongPreview } from '../useSongPreview';

/** The returned function sets a section's drum preset and auditions it as `previewId`. */
export function useDrumSelection(
  sectionId: string,
  previewId: string,
): (drumPresetId: string) => void {
  const isPro = useIsPro();
  const editSong = useSongEdit();
  const runWhenUnlocked = useProGate();
  const { auditionEdit } = useSongPreview(previewId);

  return (drumPresetId) =>
    runWhenUnlocked('drumPreset', isDrumPresetLocked(drumPresetId, isPro), () => {
      editSong((song) => updateSection(song, sectionId, { drumPresetId }));
      auditionEdit((song) => arrangeDrumPreview(song, drumPresetId));
    });
}
