import type { ReactElement, ReactNode } from 'react';

import { AddToJamRow } from './AddToJamRow';
import { AddToSongRow } from './AddToSongRow';
import { useSettings, useStores } from '../../hooks/useStores';
import { formatVoicingDescription } from '../../music/voicingLabels';
import { getChordColor } from '../../theme/chordColors';
import type { Voicing } from '../../types/voicing';
import { PlayButton } from '../PlayButton';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { playVoicing } from '../voicing/voicingPreview';

interface AddVoicingSheetProps {
  voicing: Voicing;
  onClose: () => void;
  /** Further actions, below Add to Jam and Add to Song. */
  children?: ReactNode;
}

export function AddVoicingSheet({
  voicing,
  onClose,
  children,
}: AddVoicingSheetProps): ReactElement {
  const { playback } = useStores();
  const instrument = useSettings((state) => state.jamInstrument);

  return (
    <Sheet
      title={voicing.name}
      subtitle={formatVoicingDescription(voicing)}
      headerLeading={
        <PlayButton
          accessibilityLabel={`Play ${voicing.name}`}
          color={getChordColor(voicing.root)}
          isFilled
          onPress={() => playVoicing(playback.previews, voicing, instrument)}
        />
      }
      onClose={onClose}
    >
      <RowGroup>
        <AddToJamRow voicing={voicing} onAdded={onClose} />
        <AddToSongRow voicing={voicing} onAdded={onClose} />
      </RowGroup>
      {children}
    </Sheet>
  );
}
