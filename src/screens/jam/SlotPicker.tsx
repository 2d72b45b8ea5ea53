import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useChordTint } from '../../hooks/useChordTint';
import { useIsTablet } from '../../hooks/useIsTablet';
import { type PalettePad, usePalette } from '../../hooks/usePalette';
import { useTheme } from '../../hooks/useTheme';
import { getAvailableSlotCount, listSlotRows } from '../../music/jam/padSlots';

interface SlotButtonProps {
  slot: number;
  pad: PalettePad | undefined;
  isSelected: boolean;
  onSelect: (slot: number, pad: PalettePad | undefined) => void;
}

function SlotButton({ slot, pad, isSelected, onSelect }: SlotButtonProps): ReactElement {
  const { colors } = useTheme();
  const { backgroundColor, borderColor } = useChordTint(pad?.color ?? colors.border);

  return (
    <Touchable
      accessibilityLabel={`Pad ${slot + 1}, ${pad?.voicing.name ?? 'empty'}`}
      aria-selected={isSelected}
      onPress={() => onSelect(slot, pad)}
      className="min-h-12 flex-1 items-center justify-center rounded-control border px-1 tablet:min-h-14"
      style={
        isSelected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor, borderColor }
      }
    >
      {pad ? (
        <AppText
          variant="control"
          tone={isSelected ? 'onAccent' : 'primary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {pad.voicing.name}
        </AppText>
      ) : (
        <Icon name="plus" size={18} tone="secondary" />
      )}
    </Touchable>
  );
}

interface SlotPickerProps extends Pick<SlotButtonProps, 'onSelect'> {
  selectedSlot?: number;
}

/** A miniature of the pad grid, with every page. */
export function SlotPicker({ selectedSlot, onSelect }: SlotPickerProps): ReactElement {
  const palette = usePalette();
  const slotCount = getAvailableSlotCount(palette, useIsTablet());

  return (
    <View className="gap-2">
      {listSlotRows(0, slotCount).map((slots) => (
        <View key={slots[0]} className="flex-row gap-2">
          {slots.map((slot) => (
            <SlotButton
              key={slot}
              slot={slot}
              pad={palette.find((pad) => pad.slot === slot)}
              isSelected={slot === selectedSlot}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
