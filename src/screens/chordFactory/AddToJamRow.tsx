import { type ReactElement, useState } from 'react';

import { ReplacePadSheet } from './ReplacePadSheet';
import { useOpenJam } from './useOpenJam';
import { ActionRow } from '../../components/ActionRow';
import { isVoicingLocked } from '../../entitlement/locks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro, usePads, useStores } from '../../hooks/useStores';
import { showToast } from '../../services/toast';
import { getChordColor } from '../../theme/chordColors';
import type { JamPad } from '../../types/jam';
import { MAX_PAD_COUNT } from '../../types/limits';
import type { Voicing } from '../../types/voicing';

const PHONE_SLOT_COUNT = 8;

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
  const slotCount = useIsTablet() ? MAX_PAD_COUNT : PHONE_SLOT_COUNT;
  const gridPads = usePads((state) => state.pads).filter((pad) => pad.slot < slotCount);
  const isGridFull = gridPads.length === slotCount;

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

  function replacePad(pad: JamPad): void {
    savePad(() => padStore.getState().replacePadVoicing(pad.id, voicing.id));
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
          pads={gridPads}
          voicingName={voicing.name}
          onSelect={replacePad}
          onClose={() => setIsReplaceSheetOpen(false)}
        />
      )}
    </>
  );
}
