import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useFilteredVoicings } from './useFilteredVoicings';
import { VoicingFilterChips } from './VoicingFilterChips';
import { VoicingListEmptyState } from './VoicingListEmptyState';
import { EMPTY_FILTER, type KeyFilter, type VoicingListFilter } from './voicingListFilter';
import { type VoicingActions, VoicingListItem } from './VoicingListItem';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { Instrument } from '../../types/song';
import type { Voicing } from '../../types/voicing';
import { SearchField } from '../SearchField';

interface VoicingListProps extends VoicingActions {
  filter: VoicingListFilter;
  onChangeFilter: (filter: VoicingListFilter) => void;
  instrument: Instrument;
  keyFilter?: KeyFilter;
  isUnlockedFirst?: boolean;
  selectedVoicingId?: string | null;
  /** Scrolls with the rows. */
  header: ReactElement | null;
  onBuild: () => void;
}

/** While a phone's keyboard is open, the filter chips and `header` are hidden to show more rows. */
export function VoicingList({
  filter,
  onChangeFilter,
  instrument,
  keyFilter,
  isUnlockedFirst = false,
  selectedVoicingId,
  header,
  onBuild,
  ...voicingActions
}: VoicingListProps): ReactElement {
  const usedVoicings = keyFilter?.usedVoicings;
  const voicings = useFilteredVoicings(filter, { usedVoicings, isUnlockedFirst });
  const isTablet = useIsTablet();
  const isCompact = useIsKeyboardVisible() && !isTablet;
  const listRef = useRef<FlashListRef<Voicing>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <View className="flex-1">
      <View className="gap-2 px-4 pb-3">
        <SearchField
          accessibilityLabel="Search chords"
          placeholder="Try “dreamy” or “Am7”"
          query={filter.query}
          onChangeQuery={(query) => onChangeFilter({ ...filter, query })}
        />
        {!isCompact && (
          <VoicingFilterChips filter={filter} keyFilter={keyFilter} onChange={onChangeFilter} />
        )}
      </View>
      {voicings.length === 0 ? (
        <VoicingListEmptyState
          isCustomOnly={filter.isCustomOnly}
          onBuild={onBuild}
          onClearFilter={() => onChangeFilter(EMPTY_FILTER)}
        />
      ) : (
        <FlashList
          ref={listRef}
          data={voicings}
          keyExtractor={(voicing) => voicing.id}
          renderItem={({ item: voicing }) => (
            <VoicingListItem
              voicing={voicing}
              instrument={instrument}
              isSelected={voicing.id === selectedVoicingId}
              {...voicingActions}
            />
          )}
          ListHeaderComponent={isCompact ? null : header}
          // Anchoring a row that survives a filter change would undo the scroll to the top.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </View>
  );
}
