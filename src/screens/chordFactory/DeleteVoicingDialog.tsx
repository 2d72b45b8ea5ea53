import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useVoicings } from '../../hooks/useStores';
import { showToast } from '../../services/toast';
import type { Voicing } from '../../types/voicing';

interface DeleteVoicingDialogProps {
  voicing: Voicing;
  onClose: () => void;
}

export function DeleteVoicingDialog({ voicing, onClose }: DeleteVoicingDialogProps): ReactElement {
  const deleteVoicing = useVoicings((state) => state.deleteVoicing);
  const { runAction, isPending } = useAsyncAction();

  function confirmDeletion(): void {
    void runAction("Couldn't delete the chord", async () => {
      await deleteVoicing(voicing.id);
      onClose();
      showToast({ kind: 'success', title: `Deleted ${voicing.name}` });
    });
  }

  return (
    <ConfirmDialog
      title={`Delete “${voicing.name}”?`}
      message="No song or pad uses it. This can't be undone."
      confirmLabel="Delete"
      isDestructive
      isBusy={isPending}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
