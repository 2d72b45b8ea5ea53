import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { TextField } from './TextField';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { getTextError } from '../utils/validation';

interface RenameDialogProps {
  title: string;
  initialName: string;
  maxLength: number;
  /** Receives a valid, trimmed name. The dialog stays open with the text when this fails. */
  onRename: (name: string) => unknown;
  onClose: () => void;
}

export function RenameDialog({
  title,
  initialName,
  maxLength,
  onRename,
  onClose,
}: RenameDialogProps): ReactElement {
  const [name, setName] = useState(initialName);
  const { runAction, isPending } = useAsyncAction();
  const errorMessage = getTextError(name, maxLength);

  function submitName(): void {
    if (errorMessage !== null) return;
    void runAction("Couldn't rename", async () => {
      await onRename(name.trim());
      onClose();
    });
  }

  return (
    <ConfirmDialog
      title={title}
      confirmLabel="Save"
      isBusy={isPending}
      onConfirm={submitName}
      onCancel={onClose}
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        errorMessage={errorMessage}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  );
}
