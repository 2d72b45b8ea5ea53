import { type ReactElement, useRef } from 'react';
import { type LayoutRectangle, ScrollView } from 'react-native';

import { StrumFeelTile } from '../../../components/sound/StrumFeelTile';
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
        const isSelected = strumFeel.id === selectedStrumFeelId;
        return (
          <StrumFeelTile
            key={strumFeel.id}
            strumFeel={strumFeel}
            isSelected={isSelected}
            isDisabled={isDisabled}
            onSelect={() => onSelect(strumFeel.id)}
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
