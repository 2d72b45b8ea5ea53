import { type ReactElement, useState } from 'react';

import { AddToSongSheets } from './AddToSongSheets';
import { isVoicingLocked } from '../../entitlement/locks';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro } from '../../hooks/useStores';
import type { Voicing } from '../../types/voicing';
import { ActionRow } from '../ActionRow';

interface AddToSongRowProps {
  voicing: Voicing;
  onAdded: () => void;
}

export function AddToSongRow({ voicing, onAdded }: AddToSongRowProps): ReactElement {
  const runWhenUnlocked = useProGate();
  const isLocked = isVoicingLocked(voicing, useIsPro());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ActionRow
        icon="playlist-music-outline"
        title="Add to Song"
        description="Put it at the end of a section"
        isLocked={isLocked}
        onPress={() => runWhenUnlocked('voicing', isLocked, () => setIsPickerOpen(true))}
      />
      {isPickerOpen && (
        <AddToSongSheets
          voicing={voicing}
          onAdded={onAdded}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
