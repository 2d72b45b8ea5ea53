import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import {
  getCopyName,
  getDraftName,
  hasEditedNotes,
  type VoicingDraft,
} from '../../music/voicingDraft';
import type { VoicingUsage } from '../../store/data/voicingUsage';
import { isVoicingInUse } from '../../store/voicingStore';
import type { Voicing } from '../../types/voicing';

interface DraftSave {
  isSaving: boolean;
  /** The songs and pads that an update would change, while it awaits confirmation. */
  pendingUsage: VoicingUsage | null;
  saveCopy: () => void;
  /** Updates `voicingId` at once, unless its notes changed and it is in use. */
  requestUpdate: (voicingId: string) => void;
  confirmUpdate: (voicingId: string) => void;
  cancelUpdate: () => void;
}

/** A failed save shows a toast and does not call `onSaved`. */
export function useDraftSave(
  draft: VoicingDraft,
  source: Voicing | undefined,
  onSaved: (voicing: Voicing) => void,
): DraftSave {
  const { voicingStore } = useStores();
  const { runAction, isPending } = useAsyncAction();
  const [pendingUsage, setPendingUsage] = useState<VoicingUsage | null>(null);

  function startSave(save: () => Promise<void>): void {
    Keyboard.dismiss();
    setPendingUsage(null);
    void runAction("Couldn't save the chord", save);
  }

  function finishSave(voicing: Voicing): void {
    AccessibilityInfo.announceForAccessibility(`${voicing.name} saved in My Chords`);
    onSaved(voicing);
  }

  async function createVoicing(): Promise<void> {
    const fields = { name: getCopyName(draft, source), notes: draft.notes };
    finishSave(await voicingStore.getState().createVoicing(fields));
  }

  async function updateVoicing(voicingId: string): Promise<void> {
    const fields = { name: getDraftName(draft, source), notes: draft.notes };
    finishSave(await voicingStore.getState().updateVoicing(voicingId, fields));
  }

  async function updateUnlessInUse(voicingId: string): Promise<void> {
    const usage = await voicingStore.getState().findVoicingUsage(voicingId);
    if (isVoicingInUse(usage) && hasEditedNotes(draft, source)) setPendingUsage(usage);
    else await updateVoicing(voicingId);
  }

  return {
    isSaving: isPending,
    pendingUsage,
    saveCopy: () => startSave(createVoicing),
    requestUpdate: (voicingId) => startSave(() => updateUnlessInUse(voicingId)),
    confirmUpdate: (voicingId) => startSave(() => updateVoicing(voicingId)),
    cancelUpdate: () => setPendingUsage(null),
  };
}
