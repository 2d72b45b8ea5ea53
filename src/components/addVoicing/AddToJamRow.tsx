import { type ReactElement, useState } from 'react';

import { ReplacePadSheet } from './ReplacePadSheet';
import { isVoicingLocked } from '../../entitlement/locks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useOpenJam } from '../../hooks/useOpenJam';
import { usePadVoicingEdits } from '../../hooks/usePadVoicingEdits';
import { usePalette } from '../../hooks/usePalette';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro } from '../../hooks/useStores';
import { getAvailableSlotCount } from '../../music/jam/padSlots';
import { showToast } from '../../services/toast';
import type { Voicing } from '../../types/voicing';
import { ActionRow } from '../ActionRow';

interface AddToJamRowProps {
  voicing: Voicing;
  onAdded: () => void;
}

export function AddToJamRow({ voicing, onAdded }: AddToJamRowProps): ReactElement {
  const { addPad, replacePadVoicing } = usePadVoicingEdits();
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

  function addToPalette(): void {
    if (isGridFull) setIsReplaceSheetOpen(true);
    else savePad(() => addPad(voicing));
  }

  return (
    <>
      <ActionRow
        icon="view-grid-outline"
        title="Add to Jam"
        description={isGridFull ? 'Your pads are full, so it replaces one' : 'Play it on a pad'}
        isLocked={isLocked}
        onPress={() => runWhenUnlocked('voicing', isLocked, addToPalette)}
      />
      {isReplaceSheetOpen && (
        <ReplacePadSheet
          pads={palette}
          voicingName={voicing.name}
          onSelect={(pad) => savePad(() => replacePadVoicing(pad, voicing))}
          onClose={() => setIsReplaceSheetOpen(false)}
        />
      )}
    </>
  );
}
