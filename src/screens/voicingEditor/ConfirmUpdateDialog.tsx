import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { VoicingUsageList } from '../../components/voicing/VoicingUsageList';
import type { VoicingUsage } from '../../store/data/voicingUsage';

interface ConfirmUpdateDialogProps {
  voicingName: string;
  usage: VoicingUsage;
  onUpdate: () => void;
  onSaveCopy: () => void;
  onCancel: () => void;
}

export function ConfirmUpdateDialog({
  voicingName,
  usage,
  onUpdate,
  onSaveCopy,
  onCancel,
}: ConfirmUpdateDialogProps): ReactElement {
  const actions = (
    <>
      <Button label="Change everywhere" variant="primary" onPress={onUpdate} className="w-full" />
      <Button label="Cancel" onPress={onCancel} className="min-w-[40%] grow" />
      <Button label="Save as copy" onPress={onSaveCopy} className="min-w-[40%] grow" />
    </>
  );

  return (
    <Dialog
      title="Change it everywhere?"
      message={`“${voicingName}” will sound different in these places. Save a copy to leave them as they are.`}
      actions={actions}
      onClose={onCancel}
    >
      <VoicingUsageList usage={usage} />
    </Dialog>
  );
}
