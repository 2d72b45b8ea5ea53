import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FeelModeDrawing } from './FeelModeDrawing';
import { OptionTile } from './OptionTile';
import { isFeelModeLocked } from '../../../entitlement/locks';
import { useProGate } from '../../../hooks/useProGate';
import { useIsPro } from '../../../hooks/useStores';
import { FEEL_MODES, type FeelMode } from '../../../types/song';

interface FeelModePickerProps {
  selectedFeelMode: FeelMode;
  onSelect: (feelMode: FeelMode) => void;
}

export function FeelModePicker({ selectedFeelMode, onSelect }: FeelModePickerProps): ReactElement {
  const isPro = useIsPro();
  const runWhenUnlocked = useProGate();

  return (
    <View className="flex-row flex-wrap gap-2">
      {FEEL_MODES.map((feelMode) => {
        const isLocked = isFeelModeLocked(feelMode, isPro);
        return (
          <OptionTile
            key={feelMode}
            label={feelMode}
            isSelected={feelMode === selectedFeelMode}
            isLocked={isLocked}
            renderDrawing={(props) => <FeelModeDrawing feelMode={feelMode} {...props} />}
            onPress={() => runWhenUnlocked('feelMode', isLocked, () => onSelect(feelMode))}
          />
        );
      })}
    </View>
  );
}
