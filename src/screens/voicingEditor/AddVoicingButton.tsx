import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { isVoicingLocked } from '../../entitlement/locks';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro } from '../../hooks/useStores';
import type { Voicing } from '../../types/voicing';
import { AddVoicingSheet } from '../chordFactory/AddVoicingSheet';

export function AddVoicingButton({ voicing }: { voicing: Voicing }): ReactElement {
  const isLocked = isVoicingLocked(voicing, useIsPro());
  const runWhenUnlocked = useProGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label="Add to Jam/Song"
        accessibilityLabel="Add to Jam or Song"
        variant="primary"
        isLocked={isLocked}
        onPress={() => runWhenUnlocked('voicing', isLocked, () => setIsSheetOpen(true))}
        className="flex-1"
      />
      {isSheetOpen && <AddVoicingSheet voicing={voicing} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
