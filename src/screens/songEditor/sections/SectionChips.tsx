import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef, useReducedMotion } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';

import { SectionChip } from './SectionChip';
import { Chip } from '../../../components/Chip';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useSettings } from '../../../hooks/useStores';
import { moveSection } from '../../../music/song/sectionEdits';
import type { Section } from '../../../types/song';
import { DRAG_PROPS } from '../reordering';

const CHIP_GAP_PT = 8;
const CHIP_HEIGHTS_PT = { phone: 44, tablet: 48 };
/** Where the active chip starts after scrolling, as a fraction of the window width. */
const ACTIVE_CHIP_POSITION = 0.15;

interface SectionChipsProps {
  sections: Section[];
  activeIndex: number;
  onSelect: (sectionId: string) => void;
  onAdd: () => void;
}

export function SectionChips({
  sections,
  activeIndex,
  onSelect,
  onAdd,
}: SectionChipsProps): ReactElement {
  const editSong = useSongEdit();
  const isHapticsEnabled = useSettings((state) => state.isHapticsEnabled);
  const isMotionReduced = useReducedMotion();
  const windowWidth = useWindowDimensions().width;
  const chipHeight = useIsTablet() ? CHIP_HEIGHTS_PT.tablet : CHIP_HEIGHTS_PT.phone;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [widthsBySectionId, setWidthsBySectionId] = useState<Record<string, number>>({});
  const activeChipOffset = sections
    .slice(0, activeIndex)
    .reduce((offset, { id }) => offset + (widthsBySectionId[id] ?? 0) + CHIP_GAP_PT, 0);
  const scrollOffset = Math.max(activeChipOffset - windowWidth * ACTIVE_CHIP_POSITION, 0);

  const scrollToActiveChip = useCallback(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollRef, scrollOffset, isMotionReduced]);
  useEffect(scrollToActiveChip, [scrollToActiveChip]);

  const storeChipWidth = useCallback((sectionId: string, width: number) => {
    setWidthsBySectionId((widths) => ({ ...widths, [sectionId]: width }));
  }, []);

  const renderChip = useCallback<SortableGridRenderItem<Section>>(
    ({ item, index }) => (
      <SectionChip
        sectionId={item.id}
        label={item.label}
        sectionIndex={index}
        isLast={index === sections.length - 1}
        isActive={index === activeIndex}
        height={chipHeight}
        onSelect={onSelect}
        onMeasureWidth={storeChipWidth}
      />
    ),
    [sections.length, activeIndex, chipHeight, onSelect, storeChipWidth],
  );

  function handleDragEnd({ key, toIndex }: SortableGridDragEndParams<Section>): void {
    editSong((song) => moveSection(song, key, toIndex));
    onSelect(key);
  }

  return (
    <View className="flex-1">
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToActiveChip}
      >
        <View className="flex-row gap-2 px-4 py-0.5">
          <Sortable.Grid
            {...DRAG_PROPS}
            data={sections}
            renderItem={renderChip}
            rows={1}
            rowHeight={chipHeight}
            columnGap={CHIP_GAP_PT}
            overDrag="horizontal"
            autoScrollDirection="horizontal"
            scrollableRef={scrollRef}
            hapticsEnabled={isHapticsEnabled}
            onDragEnd={handleDragEnd}
          />
          <Chip icon="plus" label="Section" accessibilityLabel="Add section" onPress={onAdd} />
        </View>
      </Animated.ScrollView>
    </View>
  );
}
