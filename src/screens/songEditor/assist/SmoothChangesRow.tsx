import type { ReactElement } from 'react';

import { ActionRow } from '../../../components/ActionRow';
import { isFeatureLocked } from '../../../entitlement/locks';
import { useProGate } from '../../../hooks/useProGate';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useIsPro, useSongEditor, useStores } from '../../../hooks/useStores';
import { countRevoicedCards, optimizeVoiceLeading } from '../../../music/song/optimizeVoiceLeading';
import { hasChords } from '../../../music/song/songQueries';
import { showToast } from '../../../services/toast';
import { formatCount } from '../../../utils/text';

export function SmoothChangesRow({ onDone }: { onDone: () => void }): ReactElement {
  const { songEditorStore, voicingStore } = useStores();
  const editSong = useSongEdit();
  const runWhenUnlocked = useProGate();
  const isLocked = isFeatureLocked('voiceLeading', useIsPro());
  const songHasChords = useSongEditor(({ song }) => song !== null && hasChords(song));

  function showResultToast(revoicedCardCount: number): void {
    const { song: editedSong, undoEdit } = songEditorStore.getState();
    const undoIfLatestEdit = (): void => {
      if (songEditorStore.getState().song === editedSong) undoEdit();
    };
    showToast({
      kind: 'success',
      title: `Smoothed ${formatCount(revoicedCardCount, 'chord')}`,
      detail: 'Same chords, with smaller jumps between them.',
      action: { label: 'Change back', onPress: undoIfLatestEdit },
    });
  }

  function applyVoiceLeading(): void {
    const { song } = songEditorStore.getState();
    if (!song) return;
    const optimizedSong = optimizeVoiceLeading(song, voicingStore.getState().voicingsById);
    onDone();
    if (optimizedSong === song) {
      showToast({ kind: 'info', title: 'This song is already smooth' });
    } else if (editSong(() => optimizedSong)) {
      showResultToast(countRevoicedCards(song, optimizedSong));
    }
  }

  return (
    <ActionRow
      title="Smooth changes"
      description={songHasChords ? 'Make each chord flow into the next' : 'Add some chords first'}
      icon="auto-fix"
      isLocked={isLocked}
      isDisabled={!songHasChords}
      onPress={() => runWhenUnlocked('voiceLeading', isLocked, applyVoiceLeading)}
    />
  );
}
