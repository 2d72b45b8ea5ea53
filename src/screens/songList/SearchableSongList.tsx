import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { SongRow, type SongRowActions } from './SongRow';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { useSongList } from '../../hooks/useStores';
import { searchSongs } from '../../music/search/songSearch';
import type { SongSummary } from '../../types/song';

const LIST_CONTENT_STYLE = { paddingBottom: 12 };
/** FlashList would otherwise scroll to hide a row that is added or moved to the top. */
const SCROLL_ANCHORING = { disabled: true };

interface SearchableSongListProps extends SongRowActions {
  /** Follows the search field on its row. */
  searchTrailing: ReactNode;
}

export function SearchableSongList({
  searchTrailing,
  ...rowActions
}: SearchableSongListProps): ReactElement {
  const summaries = useSongList((state) => state.summaries);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchSongs(summaries, query), [summaries, query]);
  const listRef = useRef<FlashListRef<SongSummary>>(null);
  useScrollToTop(listRef);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToTop();
  }

  return (
    <>
      <View className="flex-row gap-2 px-4 pb-2">
        <View className="flex-1 justify-center">
          <SearchField
            accessibilityLabel="Search songs"
            placeholder="Search"
            query={query}
            onChangeQuery={changeQuery}
          />
        </View>
        {searchTrailing}
      </View>
      {matches.length === 0 ? (
        <EmptyState icon="magnify" title="No songs found" message="Try part of the song's name.">
          <Button label="Show all songs" onPress={() => setQuery('')} />
        </EmptyState>
      ) : (
        <FlashList
          ref={listRef}
          data={matches}
          keyExtractor={(summary) => summary.id}
          renderItem={({ item }) => <SongRow summary={item} {...rowActions} />}
          contentContainerStyle={LIST_CONTENT_STYLE}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
}
