import { type ReactElement, useState } from 'react';

import { SlotPicker } from './SlotPicker';
import { ActionRow } from '../../components/ActionRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePads } from '../../hooks/useStores';

interface JamMenuProps {
  onAddPad: (slot: number) => void;
  onEditPad: (padId: string) => void;
  onOpenTemplates: () => void;
  onClose: () => void;
}

export function JamMenu({
  onAddPad,
  onEditPad,
  onOpenTemplates,
  onClose,
}: JamMenuProps): ReactElement {
  const hasPads = usePads((state) => state.pads.length > 0);
  const setPalette = usePads((state) => state.setPalette);
  const { runAction } = useAsyncAction();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function removeAllPads(): void {
    void runAction("Couldn't remove the pads", async () => {
      await setPalette([]);
      onClose();
    });
  }

  return (
    <>
      <Sheet title="Your pads" subtitle="Tap a pad to change, colour or move it" onClose={onClose}>
        <SlotPicker onSelect={(slot, pad) => (pad ? onEditPad(pad.id) : onAddPad(slot))} />
        <RowGroup>
          <ActionRow
            title="Starters"
            description="Sets of chords that sound good together"
            icon="creation"
            trailingIcon="chevron-right"
            onPress={onOpenTemplates}
          />
          {hasPads && (
            <ActionRow
              title="Remove all pads"
              icon="trash-can-outline"
              isDestructive
              onPress={() => setIsConfirmingRemoval(true)}
            />
          )}
        </RowGroup>
      </Sheet>
      {isConfirmingRemoval && (
        <ConfirmDialog
          title="Remove all pads?"
          message="Your songs and your own chords stay as they are."
          confirmLabel="Remove"
          isDestructive
          onConfirm={removeAllPads}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
