import { type ReactElement, useState } from 'react';

import { PadColorPicker } from './PadColorPicker';
import { PadVoicingPicker } from './PadVoicingPicker';
import { SlotPicker } from './SlotPicker';
import { usePadPreview } from './usePadPreview';
import { ActionRow } from '../../components/ActionRow';
import { PlayButton } from '../../components/PlayButton';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { type PalettePad, usePalette } from '../../hooks/usePalette';
import { useStores } from '../../hooks/useStores';
import { formatVoicingDescription } from '../../music/voicingLabels';
import { showToast } from '../../services/toast';

interface PadSheetProps {
  padId: string;
  onClose: () => void;
}

export function PadSheet({ padId, onClose }: PadSheetProps): ReactElement | null {
  const pad = usePalette().find(({ id }) => id === padId);
  const { padStore } = useStores();
  const { addPad, removePad, setPadColor, movePad } = padStore.getState();
  const playPreview = usePadPreview();
  const { runAction } = useAsyncAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!pad) return null;

  /** Uses the first free slot when another pad now occupies `removedPad.slot`. */
  function restorePad(removedPad: PalettePad): Promise<void> {
    const isSlotOccupied = padStore.getState().pads.some(({ slot }) => slot === removedPad.slot);
    return addPad(removedPad, isSlotOccupied ? undefined : removedPad.slot);
  }

  async function removePadWithUndo(removedPad: PalettePad): Promise<void> {
    await removePad(padId);
    onClose();
    showToast({
      kind: 'info',
      title: `Removed ${removedPad.voicing.name}`,
      action: {
        label: 'Undo',
        onPress: () => runAction("Couldn't put the pad back", () => restorePad(removedPad)),
      },
    });
  }

  return (
    <>
      <Sheet
        title={pad.voicing.name}
        subtitle={formatVoicingDescription(pad.voicing)}
        headerLeading={
          <PlayButton
            accessibilityLabel={`Play ${pad.voicing.name}`}
            color={pad.color}
            isFilled
            onPress={() => playPreview(pad.voicing)}
          />
        }
        onClose={onClose}
      >
        <RowGroup>
          <ActionRow
            title="Replace from Factory"
            icon="swap-horizontal"
            trailingIcon="chevron-right"
            onPress={() => setIsPickerOpen(true)}
          />
          <ActionRow
            title="Remove"
            icon="trash-can-outline"
            isDestructive
            onPress={() => runAction("Couldn't remove the pad", () => removePadWithUndo(pad))}
          />
        </RowGroup>
        <SectionLabel label="Colour" />
        <PadColorPicker
          selectedColor={pad.color}
          onSelect={(color) =>
            runAction("Couldn't change the colour", () => setPadColor(padId, color))
          }
        />
        <SectionLabel label="Move to" />
        <SlotPicker
          selectedSlot={pad.slot}
          onSelect={(slot) => runAction("Couldn't move the pad", () => movePad(padId, slot))}
        />
      </Sheet>
      {isPickerOpen && <PadVoicingPicker slot={pad.slot} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
