import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';

interface DiscardChangesDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({
  onDiscard,
  onCancel,
}: DiscardChangesDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="This chord has changes that aren't saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
