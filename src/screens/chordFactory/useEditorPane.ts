import { useCallback, useState } from 'react';

import { useVoicings } from '../../hooks/useStores';
import { FACTORY_VOICINGS } from '../../seed/factoryVoicings';
import type { Voicing } from '../../types/voicing';

const DEFAULT_VOICING_ID = FACTORY_VOICINGS[0].id;

interface EditorSession {
  /** A new key remounts the editor, which discards its draft. */
  key: number;
  /** Undefined for the builder. */
  voicingId?: string;
}

interface EditorPane {
  session: EditorSession;
  hasUnsavedChanges: boolean;
  /** True while an `openVoicing` call waits for `confirmDiscard` or `cancelDiscard`. */
  isConfirmingDiscard: boolean;
  /** Without `voicing`, opens the builder. */
  openVoicing: (voicing?: Voicing) => void;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  handleSaved: (voicing: Voicing) => void;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

/** The state of the voicing editor beside the list on a tablet. */
export function useEditorPane(): EditorPane {
  const voicingsById = useVoicings((state) => state.voicingsById);
  const [session, setSession] = useState<EditorSession>({ key: 0, voicingId: DEFAULT_VOICING_ID });
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [pendingRequest, setPendingRequest] = useState<{ voicing?: Voicing } | null>(null);

  const isVoicingDeleted = session.voicingId !== undefined && !voicingsById.has(session.voicingId);
  if (isVoicingDeleted) setSession({ key: session.key + 1, voicingId: DEFAULT_VOICING_ID });

  const startSession = useCallback((voicing?: Voicing) => {
    setPendingRequest(null);
    setSession(({ key }) => ({ key: key + 1, voicingId: voicing?.id }));
  }, []);

  const openVoicing = useCallback(
    (voicing?: Voicing) => {
      if (hasUnsavedChanges) setPendingRequest({ voicing });
      else startSession(voicing);
    },
    [hasUnsavedChanges, startSession],
  );

  return {
    session,
    hasUnsavedChanges,
    isConfirmingDiscard: pendingRequest !== null,
    openVoicing,
    confirmDiscard: () => startSession(pendingRequest?.voicing),
    cancelDiscard: () => setPendingRequest(null),
    handleSaved: (voicing) => setSession(({ key }) => ({ key, voicingId: voicing.id })),
    setHasUnsavedChanges,
  };
}
