import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { isDrumPresetLocked } from '../../../entitlement/locks';
import { useIsPro } from '../../../hooks/useStores';
import { matchesMeter } from '../../../music/arrangement/drumPatterns';
import { DRUM_PRESETS } from '../../../seed/factoryPresets';
import type { Meter } from '../../../types/song';

const MAX_SHORTCUT_COUNT = 2;

interface DrumShortcutsProps {
  meter: Meter;
  onSelect: (drumPresetId: string) => void;
  onOpenPicker: () => void;
}

/** For a section without drums: unlocked presets, for `meter` where any exist, then the picker. */
export function DrumShortcuts({ meter, onSelect, onOpenPicker }: DrumShortcutsProps): ReactElement {
  const isPro = useIsPro();
  const unlockedPresets = DRUM_PRESETS.filter(({ id }) => !isDrumPresetLocked(id, isPro));
  const matchingPresets = unlockedPresets.filter((drumPreset) => matchesMeter(drumPreset, meter));
  const drumPresets = matchingPresets.length > 0 ? matchingPresets : unlockedPresets;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {drumPresets.slice(0, MAX_SHORTCUT_COUNT).map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          icon="plus"
          accessibilityLabel={`Add ${name} drums`}
          onPress={() => onSelect(id)}
        />
      ))}
      <Chip
        label="Browse"
        trailingIcon="chevron-right"
        accessibilityLabel="Browse drums"
        onPress={onOpenPicker}
      />
    </View>
  );
}
