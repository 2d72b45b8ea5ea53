import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { DrumPickerSheet } from './DrumPickerSheet';
import { DrumShortcuts } from './DrumShortcuts';
import { useDrumSelection } from './useDrumSelection';
import { AppText } from '../../../components/AppText';
import { getControlLabel } from '../../../components/controlStyles';
import { Icon } from '../../../components/Icon';
import { SectionLabel } from '../../../components/SectionLabel';
import { DrumStepCells } from '../../../components/sound/DrumStepCells';
import { Touchable } from '../../../components/Touchable';
import { isDrumPresetLocked } from '../../../entitlement/locks';
import { useIsPro, useSongEditor } from '../../../hooks/useStores';
import { DEFAULT_METER } from '../../../music/song/songRecords';
import { getDrumPreset } from '../../../seed/factoryPresets';
import type { SongEditorState } from '../../../store/songEditorStore';
import type { Meter, Section } from '../../../types/song';
import { MutedNotice } from '../MutedNotice';

function selectMeter({ song }: SongEditorState): Meter {
  const { timeSigNum, timeSigDen } = song ?? DEFAULT_METER;
  return { timeSigNum, timeSigDen };
}

export function DrumRow({ section }: { section: Section }): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const meter = useSongEditor(useShallow(selectMeter));
  const selectDrumPreset = useDrumSelection(section.id, `drums:${section.id}`);
  const isMuted = isDrumPresetLocked(section.drumPresetId, useIsPro());
  const drumPreset = section.drumPresetId === null ? null : getDrumPreset(section.drumPresetId);

  return (
    <View className="gap-2">
      <SectionLabel label="Drums" />
      {drumPreset ? (
        <Touchable
          accessibilityLabel={getControlLabel(`Drums: ${drumPreset.name}`, isMuted)}
          accessibilityHint="Opens the drum patterns"
          onPress={() => setIsPickerOpen(true)}
          className="gap-2"
        >
          <View className="flex-row items-center gap-1">
            {isMuted && <Icon name="lock" size={15} tone="secondary" />}
            <AppText variant="control" tone={isMuted ? 'secondary' : 'primary'} className="flex-1">
              {drumPreset.name}
            </AppText>
            <Icon name="chevron-right" />
          </View>
          <DrumStepCells drumPreset={drumPreset} meter={meter} isMuted={isMuted} />
        </Touchable>
      ) : (
        <DrumShortcuts
          meter={meter}
          onSelect={selectDrumPreset}
          onOpenPicker={() => setIsPickerOpen(true)}
        />
      )}
      {isMuted && <MutedNotice feature="drumPreset" />}
      {isPickerOpen && (
        <DrumPickerSheet section={section} meter={meter} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}
