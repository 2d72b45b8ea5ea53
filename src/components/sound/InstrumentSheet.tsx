import type { ReactElement } from 'react';

import { useStores } from '../../hooks/useStores';
import { DEFAULT_STRUM_FEEL_ID, getStrumFeel } from '../../seed/factoryPresets';
import { type Instrument, INSTRUMENTS } from '../../types/song';
import { ActionRow } from '../ActionRow';
import type { IconName } from '../Icon';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

export const INSTRUMENT_LABELS: Record<Instrument, string> = {
  piano: 'Piano',
  electricPiano: 'Electric piano',
  guitar: 'Guitar',
};

const INSTRUMENT_DETAILS: Record<Instrument, { icon: IconName; description: string }> = {
  piano: { icon: 'piano', description: 'Clear and full' },
  electricPiano: { icon: 'sine-wave', description: 'Soft and mellow' },
  guitar: { icon: 'guitar-acoustic', description: 'Warm and woody' },
};

/** C major over two octaves, which is wide enough to show a timbre or a strum. */
export const SOUND_PREVIEW_NOTES = [48, 55, 60, 64, 67];

interface InstrumentSheetProps {
  instrument: Instrument;
  onSelect: (instrument: Instrument) => void;
  onClose: () => void;
}

/** Plays each instrument as it is selected, and stays open so that they can be compared. */
export function InstrumentSheet({
  instrument: selectedInstrument,
  onSelect,
  onClose,
}: InstrumentSheetProps): ReactElement {
  const { previews } = useStores().playback;

  function selectInstrument(instrument: Instrument): void {
    const strumFeel = getStrumFeel(DEFAULT_STRUM_FEEL_ID);
    previews.playChord(instrument, { notes: SOUND_PREVIEW_NOTES, strumFeel, instrument });
    onSelect(instrument);
  }

  return (
    <Sheet title="Instrument" subtitle="Tap one to hear it" onClose={onClose}>
      <RowGroup>
        {INSTRUMENTS.map((instrument) => (
          <ActionRow
            key={instrument}
            title={INSTRUMENT_LABELS[instrument]}
            {...INSTRUMENT_DETAILS[instrument]}
            isSelected={instrument === selectedInstrument}
            onPress={() => selectInstrument(instrument)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
