import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useJamSound } from './useJamSound';
import { Sheet } from '../../components/Sheet';
import { SOUND_PREVIEW_NOTES } from '../../components/sound/InstrumentSheet';
import { OptionTile } from '../../components/sound/OptionTile';
import { StrumFeelDrawing } from '../../components/sound/StrumFeelDrawing';
import { isStrumFeelLocked } from '../../entitlement/locks';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro, useSettings, useStores } from '../../hooks/useStores';
import { STRUM_FEELS } from '../../seed/factoryPresets';
import type { StrumFeel } from '../../types/presets';

/** Three tiles to a row leave space for a larger drawing. */
const DRAWING_SCALE = 1.5;

export function StrumFeelSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { previews } = useStores().playback;
  const { strumFeel: selectedStrumFeel, instrument } = useJamSound();
  const updateSettings = useSettings((state) => state.updateSettings);
  const isPro = useIsPro();
  const runWhenUnlocked = useProGate();

  function selectStrumFeel(strumFeel: StrumFeel): void {
    previews.playChord(strumFeel.id, { notes: SOUND_PREVIEW_NOTES, strumFeel, instrument });
    updateSettings({ jamStrumFeelId: strumFeel.id });
  }

  function renderStrumFeel(strumFeel: StrumFeel): ReactElement {
    const isLocked = isStrumFeelLocked(strumFeel.id, isPro);
    return (
      <OptionTile
        key={strumFeel.id}
        label={strumFeel.name}
        isSelected={strumFeel === selectedStrumFeel}
        isLocked={isLocked}
        renderDrawing={({ color, width }) => (
          <StrumFeelDrawing strumFeel={strumFeel} color={color} width={width * DRAWING_SCALE} />
        )}
        onPress={() => runWhenUnlocked('strumFeel', isLocked, () => selectStrumFeel(strumFeel))}
        className="min-h-[84px] w-[30%]"
      />
    );
  }

  return (
    <Sheet title="Strum feel" subtitle="Tap one to hear it" onClose={onClose}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2 tablet:gap-3">
        {STRUM_FEELS.map(renderStrumFeel)}
      </View>
    </Sheet>
  );
}
