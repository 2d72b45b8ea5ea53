import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSongList } from '../../hooks/useStores';
import type { SongSummary } from '../../types/song';

interface DeleteSongDialogProps {
  summary: SongSummary;
  onClose: () => void;
}

export function DeleteSongDialog({ summary, onClose }: DeleteSongDialogProps): ReactElement {
  const deleteSong = useSongList((state) => state.deleteSong);
  const { runAction, isPending } = useAsyncAction();

  function confirmDeletion(): void {
    void runAction("Couldn't delete the song", async () => {
      await deleteSong(summary.id);
      onClose();
    });
  }

  return (
    <ConfirmDialog
      title="Delete this song?"
      message={`“${summary.name}” will be deleted from this device. This can't be undone.`}
      confirmLabel="Delete"
      isDestructive
      isBusy={isPending}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
