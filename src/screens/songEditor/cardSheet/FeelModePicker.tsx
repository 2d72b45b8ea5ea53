import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionTile } from '../../../components/sound/OptionTile';
import { type PianoRoll, PianoRollDrawing } from '../../../components/sound/PianoRollDrawing';
import { isFeelModeLocked } from '../../../entitlement/locks';
import { useProGate } from '../../../hooks/useProGate';
import { useIsPro } from '../../../hooks/useStores';
import { FEEL_MODES, type FeelMode } from '../../../types/song';

const PIANO_ROLLS: Record<FeelMode, PianoRoll> = {
  Strum: ['..x-----', '.x------', 'x-------'],
  Comping: ['.x.x.', '.x.x.', '.x.x.'],
  Arp: ['..x..', '.x..x', 'x..x.'],
  Gate: ['xxxx', 'xxxx', 'xxxx'],
};

interface FeelModePickerProps {
  selectedFeelMode: FeelMode;
  onSelect: (feelMode: FeelMode) => void;
}

export function FeelModePicker({ selectedFeelMode, onSelect }: FeelModePickerProps): ReactElement {
  const isPro = useIsPro();
  const runWhenUnlocked = useProGate();

  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {FEEL_MODES.map((feelMode) => {
        const isLocked = isFeelModeLocked(feelMode, isPro);
        return (
          <OptionTile
            key={feelMode}
            label={feelMode}
            isSelected={feelMode === selectedFeelMode}
            isLocked={isLocked}
            renderDrawing={(props) => (
              <PianoRollDrawing pianoRoll={PIANO_ROLLS[feelMode]} {...props} />
            )}
            onPress={() => runWhenUnlocked('feelMode', isLocked, () => onSelect(feelMode))}
            className="min-w-[22%]"
          />
        );
      })}
    </View>
  );
}
