import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrumPresetRow } from './DrumPresetRow';
import { Button } from '../../../components/Button';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { matchesMeter } from '../../../music/arrangement/drumPatterns';
import { updateSection } from '../../../music/song/sectionEdits';
import { formatMeter } from '../../../music/timing';
import { DRUM_PRESETS } from '../../../seed/factoryPresets';
import type { DrumPreset } from '../../../types/presets';
import type { Meter, Section } from '../../../types/song';

/** A string is a group heading. */
type PickerItem = DrumPreset | string;

interface DrumPickerSheetProps {
  section: Section;
  meter: Meter;
  onClose: () => void;
}

function listPickerItems(meter: Meter): PickerItem[] {
  return [
    `Made for ${formatMeter(meter)}`,
    ...DRUM_PRESETS.filter((drumPreset) => matchesMeter(drumPreset, meter)),
    'Other patterns',
    ...DRUM_PRESETS.filter((drumPreset) => !matchesMeter(drumPreset, meter)),
  ];
}

/** Stays open after a selection, so that patterns can be compared. */
export function DrumPickerSheet({ section, meter, onClose }: DrumPickerSheetProps): ReactElement {
  const editSong = useSongEdit();

  function removeDrums(): void {
    editSong((song) => updateSection(song, section.id, { drumPresetId: null }));
    onClose();
  }

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    return typeof item === 'string' ? (
      <View className="px-4 py-2">
        <SectionLabel label={item} />
      </View>
    ) : (
      <DrumPresetRow
        sectionId={section.id}
        drumPreset={item}
        meter={meter}
        isSelected={item.id === section.drumPresetId}
      />
    );
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button label="No drums" icon="volume-off" onPress={removeDrums} className="flex-1" />
      <Button label="Done" variant="primary" onPress={onClose} className="flex-1" />
    </View>
  );

  return (
    <Sheet title={`Drums for ${section.label}`} hasList footer={footer} onClose={onClose}>
      <FlashList
        data={listPickerItems(meter)}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
      />
    </Sheet>
  );
}
