import { type ReactElement, useRef } from 'react';
import { type LayoutRectangle, ScrollView } from 'react-native';

import { OptionTile } from '../../../components/sound/OptionTile';
import { StrumFeelDrawing } from '../../../components/sound/StrumFeelDrawing';
import { isStrumFeelLocked } from '../../../entitlement/locks';
import { useProGate } from '../../../hooks/useProGate';
import { useIsPro } from '../../../hooks/useStores';
import { STRUM_FEELS } from '../../../seed/factoryPresets';

/** The number of tiles that stay visible before the selected one when the row first appears. */
const LEADING_TILE_COUNT = 3;

interface StrumFeelPickerProps {
  selectedStrumFeelId: string;
  isDisabled: boolean;
  onSelect: (strumFeelId: string) => void;
}

export function StrumFeelPicker({
  selectedStrumFeelId,
  isDisabled,
  onSelect,
}: StrumFeelPickerProps): ReactElement {
  const isPro = useIsPro();
  const runWhenUnlocked = useProGate();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToTile({ x, width }: LayoutRectangle): void {
    const offsetX = Math.max(0, x - LEADING_TILE_COUNT * width);
    scrollViewRef.current?.scrollTo({ x: offsetX, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {STRUM_FEELS.map((strumFeel) => {
        const isLocked = isStrumFeelLocked(strumFeel.id, isPro);
        const isSelected = strumFeel.id === selectedStrumFeelId;
        return (
          <OptionTile
            key={strumFeel.id}
            label={strumFeel.name}
            isSelected={isSelected}
            isLocked={isLocked}
            isDisabled={isDisabled}
            renderDrawing={(props) => <StrumFeelDrawing strumFeel={strumFeel} {...props} />}
            onPress={() => runWhenUnlocked('strumFeel', isLocked, () => onSelect(strumFeel.id))}
            className="min-w-[68px] tablet:min-w-24"
            onLayout={({ nativeEvent }) => {
              if (isSelected) scrollToTile(nativeEvent.layout);
            }}
          />
        );
      })}
    </ScrollView>
  );
}
