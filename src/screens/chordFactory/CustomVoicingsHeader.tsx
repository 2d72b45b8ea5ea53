import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SectionLabel } from '../../components/SectionLabel';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores, useVoicings } from '../../hooks/useStores';
import { showToast } from '../../services/toast';
import { formatCount } from '../../utils/text';

/** Heads My Chords with its size and the "Delete unused" action. */
export function CustomVoicingsHeader(): ReactElement {
  const { voicingStore } = useStores();
  const customVoicingCount = useVoicings((state) => state.customVoicings.length);
  const { runAction, isPending } = useAsyncAction();
  const [pendingDeletionCount, setPendingDeletionCount] = useState<number | null>(null);

  function requestDeletion(): void {
    void runAction("Couldn't look for unused chords", async () => {
      const unusedCount = await voicingStore.getState().countUnusedVoicings();
      if (unusedCount > 0) setPendingDeletionCount(unusedCount);
      else showToast({ kind: 'info', title: 'All your chords are in use' });
    });
  }

  function confirmDeletion(): void {
    void runAction("Couldn't delete the unused chords", async () => {
      const deletedCount = await voicingStore.getState().deleteUnusedVoicings();
      setPendingDeletionCount(null);
      showToast({ kind: 'success', title: `Deleted ${formatCount(deletedCount, 'chord')}` });
    });
  }

  return (
    <View className="flex-row items-center gap-3 px-4 pb-2">
      <View className="flex-1">
        <SectionLabel label={formatCount(customVoicingCount, 'chord')} />
      </View>
      <Button
        label="Delete unused"
        icon="trash-can-outline"
        className="max-w-[60%]"
        onPress={requestDeletion}
      />
      {pendingDeletionCount !== null && (
        <ConfirmDialog
          title={`Delete ${formatCount(pendingDeletionCount, 'unused chord')}?`}
          message="Every chord of yours that no song or pad uses will be deleted, even those hidden by your search. This can't be undone."
          confirmLabel="Delete"
          isDestructive
          isBusy={isPending}
          onConfirm={confirmDeletion}
          onCancel={() => setPendingDeletionCount(null)}
        />
      )}
    </View>
  );
}
