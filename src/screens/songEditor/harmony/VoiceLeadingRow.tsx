import type { ReactElement } from 'react';

import { ActionRow } from '../../../components/ActionRow';
import { isFeatureLocked } from '../../../entitlement/locks';
import { useProGate } from '../../../hooks/useProGate';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useIsPro, useSongEditor, useStores } from '../../../hooks/useStores';
import { optimizeVoiceLeading } from '../../../music/song/optimizeVoiceLeading';
import { hasChords } from '../../../music/song/songQueries';
import {
  diffCardVoicings,
  revertCardVoicings,
  type VoicingChangesByCardId,
} from '../../../music/song/voicingChanges';
import { showFailureToast } from '../../../services/failureMessages';
import { showToast } from '../../../services/toast';
import { formatCount } from '../../../utils/text';

export function VoiceLeadingRow({ onDone }: { onDone: () => void }): ReactElement {
  const { songEditorStore, songListStore, voicingStore } = useStores();
  const editSong = useSongEdit();
  const runWhenUnlocked = useProGate();
  const isLocked = isFeatureLocked('voiceLeading', useIsPro());
  const songHasChords = useSongEditor(({ song }) => song !== null && hasChords(song));

  /** The toast that calls this can outlive the editor. */
  function revertChanges(songId: string, changes: VoicingChangesByCardId): void {
    songListStore
      .getState()
      .editSong(songId, (song) => revertCardVoicings(song, changes))
      .catch((error: unknown) => showFailureToast("Couldn't change it back", error));
  }

  function showResultToast(songId: string, changes: VoicingChangesByCardId): void {
    showToast({
      kind: 'success',
      title: `Smoothed ${formatCount(changes.size, 'chord')}`,
      detail: 'Same chords, with smaller jumps between them.',
      action: { label: 'Change back', onPress: () => revertChanges(songId, changes) },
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
      showResultToast(song.id, diffCardVoicings(song, optimizedSong));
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
