import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptySlot } from './EmptySlot';
import { LockedPad } from './LockedPad';
import type { PaletteSheetRequest } from './PaletteSheet';
import { PlayablePad } from './PlayablePad';
import { usePadActions } from './usePadActions';
import { Chip } from '../../components/Chip';
import { isVoicingLocked } from '../../entitlement/locks';
import { useIsTablet } from '../../hooks/useIsTablet';
import { usePalette } from '../../hooks/usePalette';
import { useIsPro } from '../../hooks/useStores';
import {
  findFreeSlot,
  getAvailableSlotCount,
  getPageSlotCount,
  listSlotRows,
} from '../../music/jam/padSlots';
import { listIndexes } from '../../utils/numbers';

interface PadGridProps {
  onOpenSheet: (request: PaletteSheetRequest) => void;
}

/** Pages change by button, because a swipe would trigger the pad that it starts on. */
export const PadGrid = memo(function PadGrid({ onOpenSheet }: PadGridProps): ReactElement {
  const palette = usePalette();
  const actions = usePadActions();
  const isPro = useIsPro();
  const isTablet = useIsTablet();
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);

  const slotCount = getAvailableSlotCount(palette, isTablet);
  const pageSlotCount = getPageSlotCount(isTablet);
  const pageCount = slotCount / pageSlotCount;
  const pageIndex = Math.min(selectedPageIndex, pageCount - 1);
  const firstFreeSlot = findFreeSlot(palette, slotCount);

  function renderSlot(slot: number): ReactElement {
    const pad = palette.find((candidate) => candidate.slot === slot);
    if (!pad) {
      return (
        <EmptySlot
          slot={slot}
          isFirstFreeSlot={slot === firstFreeSlot}
          onPress={() => onOpenSheet({ kind: 'addPad', slot })}
        />
      );
    }
    const editPad = (): void => onOpenSheet({ kind: 'editPad', padId: pad.id });
    if (isVoicingLocked(pad.voicing, isPro)) return <LockedPad pad={pad} onEdit={editPad} />;
    return <PlayablePad key={pad.id} pad={pad} actions={actions} onEdit={editPad} />;
  }

  return (
    <View className="flex-1 gap-2 tablet:gap-3">
      {listSlotRows(pageIndex * pageSlotCount, pageSlotCount).map((slots) => (
        <View key={slots[0]} testID="pad-row" className="flex-1 flex-row gap-2 tablet:gap-3">
          {slots.map((slot) => (
            <View key={slot} className="flex-1">
              {renderSlot(slot)}
            </View>
          ))}
        </View>
      ))}
      {pageCount > 1 && (
        <View role="radiogroup" className="flex-row justify-center gap-2">
          {listIndexes(pageCount).map((index) => (
            <Chip
              key={index}
              role="radio"
              label={`Pads ${index * pageSlotCount + 1}–${(index + 1) * pageSlotCount}`}
              isSelected={index === pageIndex}
              onPress={() => setSelectedPageIndex(index)}
            />
          ))}
        </View>
      )}
    </View>
  );
});
