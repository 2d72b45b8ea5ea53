import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useJamSound } from './useJamSound';
import { Sheet } from '../../components/Sheet';
import { SOUND_PREVIEW_NOTES } from '../../components/sound/InstrumentSheet';
import { StrumFeelTile } from '../../components/sound/StrumFeelTile';
import { useSettings, useStores } from '../../hooks/useStores';
import { STRUM_FEELS } from '../../seed/factoryPresets';
import type { StrumFeel } from '../../types/presets';

/** Three tiles to a row leave space for a larger drawing. */
const DRAWING_SCALE = 1.5;

export function StrumFeelSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { previews } = useStores().playback;
  const { strumFeel: selectedStrumFeel, instrument } = useJamSound();
  const updateSettings = useSettings((state) => state.updateSettings);

  function selectStrumFeel(strumFeel: StrumFeel): void {
    previews.playChord(strumFeel.id, { notes: SOUND_PREVIEW_NOTES, strumFeel, instrument });
    updateSettings({ jamStrumFeelId: strumFeel.id });
  }

  return (
    <Sheet title="Strum feel" subtitle="Tap one to hear it" onClose={onClose}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2 tablet:gap-3">
        {STRUM_FEELS.map((strumFeel) => (
          <StrumFeelTile
            key={strumFeel.id}
            strumFeel={strumFeel}
            isSelected={strumFeel === selectedStrumFeel}
            drawingScale={DRAWING_SCALE}
            onSelect={() => selectStrumFeel(strumFeel)}
            className="min-h-[84px] w-[30%]"
          />
        ))}
      </View>
    </Sheet>
  );
}
