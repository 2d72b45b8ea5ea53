import type { IconName } from '../../components/Icon';
import { isVoicingLocked } from '../../entitlement/locks';
import { useIsPro, useVoicings } from '../../hooks/useStores';
import {
  analyzeDraft,
  findDuplicateVoicing,
  isDraftUnsaved,
  type VoicingDraft,
} from '../../music/voicingDraft';
import type { Voicing } from '../../types/voicing';

interface DraftNotice {
  message: string;
  icon?: IconName;
}

/** Reports where the draft is saved, why saving is locked, or which voicing has the same notes. */
export function useDraftNotice(
  draft: VoicingDraft,
  source: Voicing | undefined,
): DraftNotice | null {
  const isPro = useIsPro();
  const duplicate = useVoicings((state) => findDuplicateVoicing(state.voicings, draft, source));
  const analysis = analyzeDraft(draft);

  if (source && !source.isFactory && !isDraftUnsaved(draft, source)) {
    return { icon: 'check-circle', message: 'Saved in Chord Factory, under My Chords.' };
  }
  if (analysis && isVoicingLocked(analysis, isPro)) {
    return { icon: 'lock', message: 'Plain major and minor are free. Others need Pro.' };
  }
  if (!duplicate) return null;

  const collectionName = duplicate.isFactory ? 'the library' : 'My Chords';
  return { message: `Same notes as “${duplicate.name}” in ${collectionName}.` };
}
