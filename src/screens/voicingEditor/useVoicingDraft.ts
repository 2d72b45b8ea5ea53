import { useCallback, useState } from 'react';

import { playVoicing } from '../../components/voicing/voicingPreview';
import { useStores, useVoicings } from '../../hooks/useStores';
import {
  createDraft,
  setDraftNotes,
  toggleDraftNote,
  undoDraftEdit,
  type VoicingDraft,
} from '../../music/voicingDraft';
import type { Voicing } from '../../types/voicing';

interface VoicingDraftControls {
  draft: VoicingDraft;
  /** The stored voicing that `draft` started from. */
  source: Voicing | undefined;
  playDraft: () => void;
  /** Keeps its identity, so that unchanged piano keys do not render again. */
  toggleKey: (note: number) => void;
  setNotes: (notes: readonly number[]) => void;
  setName: (name: string) => void;
  undoEdit: () => void;
  /** Continues from a saved voicing. Notes that were edited during the save stay unsaved. */
  setSource: (source: Voicing) => void;
}

/** Holds the editor's draft and plays every change to its notes. */
export function useVoicingDraft(initialVoicingId?: string): VoicingDraftControls {
  const { playback, settingsStore } = useStores();
  const [sourceId, setSourceId] = useState(initialVoicingId);
  const source = useVoicings((state) => (sourceId ? state.voicingsById.get(sourceId) : undefined));
  const [draft, setDraft] = useState(() => createDraft(source));

  const toggleKey = useCallback(
    (note: number) => {
      playback.previews.playNote(note, settingsStore.getState().jamInstrument);
      setDraft((currentDraft) => toggleDraftNote(currentDraft, note));
    },
    [playback, settingsStore],
  );

  function playNotes(notes: readonly number[]): void {
    const { jamInstrument } = settingsStore.getState();
    playVoicing(playback.previews, { id: 'draft', notes }, jamInstrument);
  }

  function applyNoteEdit(editedDraft: VoicingDraft): void {
    if (editedDraft.notes.length > 0) playNotes(editedDraft.notes);
    setDraft(editedDraft);
  }

  return {
    draft,
    source,
    toggleKey,
    playDraft: () => playNotes(draft.notes),
    setNotes: (notes) => applyNoteEdit(setDraftNotes(draft, notes)),
    setName: (typedName) => setDraft({ ...draft, typedName }),
    undoEdit: () => applyNoteEdit(undoDraftEdit(draft)),
    setSource: (nextSource) => {
      setSourceId(nextSource.id);
      setDraft((currentDraft) => ({ ...currentDraft, typedName: null }));
    },
  };
}
