import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { isVoicingLocked } from '../../entitlement/locks';
import { useIsPro, useVoicings } from '../../hooks/useStores';
import { analyzeDraft, findDuplicateVoicing, type VoicingDraft } from '../../music/voicingDraft';
import type { Voicing } from '../../types/voicing';

interface DraftNoticeProps {
  draft: VoicingDraft;
  source: Voicing | undefined;
}

/** Explains why saving is locked, or else names a voicing that has the same notes. */
export function DraftNotice({ draft, source }: DraftNoticeProps): ReactElement | null {
  const isPro = useIsPro();
  const duplicate = useVoicings((state) => findDuplicateVoicing(state.voicings, draft, source));
  const analysis = analyzeDraft(draft);

  if (analysis && isVoicingLocked(analysis, isPro)) {
    return <Notice icon="lock" message="Plain major and minor are free. Others need Pro." />;
  }
  if (!duplicate) return null;

  const collectionName = duplicate.isFactory ? 'the library' : 'My Chords';
  return <Notice message={`Same notes as “${duplicate.name}” in ${collectionName}.`} />;
}
