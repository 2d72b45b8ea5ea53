import { type ReactElement, useState } from 'react';

import { ReplacePadSheet } from './ReplacePadSheet';
import { isVoicingLocked } from '../../entitlement/locks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useOpenJam } from '../../hooks/useOpenJam';
import { type PalettePad, usePalette } from '../../hooks/usePalette';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro, useStores } from '../../hooks/useStores';
import { getAvailableSlotCount } from '../../music/jam/padSlots';
import { showToast } from '../../services/toast';
import { getChordColor } from '../../theme/chordColors';
import { getReplacementPadColor } from '../../theme/padColor';
import type { Voicing } from '../../types/voicing';
import { ActionRow } from '../ActionRow';

interface AddToJamRowProps {
  voicing: Voicing;
  onAdded: () => void;
}

export function AddToJamRow({ voicing, onAdded }: AddToJamRowProps): ReactElement {
  const { padStore } = useStores();
  const openJam = useOpenJam();
  const runWhenUnlocked = useProGate();
  const { runAction } = useAsyncAction();
  const [isReplaceSheetOpen, setIsReplaceSheetOpen] = useState(false);
  const isLocked = isVoicingLocked(voicing, useIsPro());
  const isTablet = useIsTablet();
  const palette = usePalette();
  const isGridFull = palette.length === getAvailableSlotCount(palette, isTablet);

  function savePad(writePad: () => Promise<void>): void {
    void runAction("Couldn't add to Jam", async () => {
      await writePad();
      onAdded();
      showToast({
        kind: 'success',
        title: `Added ${voicing.name} to Jam`,
        action: { label: 'Open', onPress: openJam },
      });
    });
  }

  function addPad(): void {
    const fields = { voicingId: voicing.id, color: getChordColor(voicing.root) };
    if (isGridFull) setIsReplaceSheetOpen(true);
    else savePad(() => padStore.getState().addPad(fields));
  }

  function replacePad(pad: PalettePad): void {
    const color = getReplacementPadColor(pad.color, pad.voicing.root, voicing.root);
    savePad(() => padStore.getState().replacePadVoicing(pad.id, voicing.id, color));
  }

  return (
    <>
      <ActionRow
        icon="view-grid-outline"
        title="Add to Jam"
        description={isGridFull ? 'Your pads are full, so it replaces one' : 'Play it on a pad'}
        isLocked={isLocked}
        onPress={() => runWhenUnlocked('voicing', isLocked, addPad)}
      />
      {isReplaceSheetOpen && (
        <ReplacePadSheet
          pads={palette}
          voicingName={voicing.name}
          onSelect={replacePad}
          onClose={() => setIsReplaceSheetOpen(false)}
        />
      )}
    </>
  );
}
