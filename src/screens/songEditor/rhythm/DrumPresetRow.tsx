import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDrumSelection } from './useDrumSelection';
import { AppText } from '../../../components/AppText';
import { getControlLabel } from '../../../components/controlStyles';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { DrumStepCells } from '../../../components/sound/DrumStepCells';
import { Touchable } from '../../../components/Touchable';
import { isDrumPresetLocked } from '../../../entitlement/locks';
import { useIsPro } from '../../../hooks/useStores';
import { arrangeDrumPreview } from '../../../music/arrangement/previews';
import type { DrumPreset } from '../../../types/presets';
import type { Meter } from '../../../types/song';
import { useSongPreview } from '../useSongPreview';

interface DrumPresetRowProps {
  sectionId: string;
  drumPreset: DrumPreset;
  meter: Meter;
  isSelected: boolean;
}

export const DrumPresetRow = memo(function DrumPresetRow({
  sectionId,
  drumPreset,
  meter,
  isSelected,
}: DrumPresetRowProps): ReactElement {
  const previewId = `drumPreset:${drumPreset.id}`;
  const { isPreviewPlaying, togglePreview } = useSongPreview(previewId);
  const selectDrumPreset = useDrumSelection(sectionId, previewId);
  const isLocked = isDrumPresetLocked(drumPreset.id, useIsPro());

  return (
    <View
      className={`mx-4 mb-2 flex-row items-center rounded-card border pl-3 ${isSelected ? 'border-accent' : 'border-border'}`}
    >
      <IconButton
        icon={isPreviewPlaying ? 'stop' : 'play'}
        accessibilityLabel={`${isPreviewPlaying ? 'Stop' : 'Play'} ${drumPreset.name}`}
        onPress={() => togglePreview((song) => arrangeDrumPreview(song, drumPreset.id))}
      />
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={getControlLabel(drumPreset.name, isLocked)}
        onPress={() => selectDrumPreset(drumPreset.id)}
        className="flex-1 gap-1.5 px-3 py-2.5"
      >
        <View className="min-h-5 flex-row items-center gap-1.5">
          <AppText variant="control" className="flex-1">
            {drumPreset.name}
          </AppText>
          {isLocked && <Icon name="lock" size={16} tone="secondary" />}
          {isSelected && <Icon name="check-circle" size={18} />}
        </View>
        <DrumStepCells drumPreset={drumPreset} meter={meter} isMuted={isLocked} />
      </Touchable>
    </View>
  );
});
