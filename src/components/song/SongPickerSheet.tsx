import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSongList } from '../../hooks/useStores';
import type { SongSummary } from '../../types/song';
import { formatCount } from '../../utils/text';
import { ActionRow } from '../ActionRow';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

/** Above this count the sheet takes the full height and its list is virtualized. */
const MAX_COMPACT_SONG_COUNT = 8;

interface SongPickerSheetProps {
  title: string;
  onSelectSong: (summary: SongSummary) => void;
  onSelectNewSong: () => void;
  onClose: () => void;
}

export function SongPickerSheet({
  title,
  onSelectSong,
  onSelectNewSong,
  onClose,
}: SongPickerSheetProps): ReactElement {
  const summaries = useSongList((state) => state.summaries);
  const isVirtualized = summaries.length > MAX_COMPACT_SONG_COUNT;

  function renderSong(summary: SongSummary): ReactElement {
    return (
      <RowGroup>
        <ActionRow
          icon="playlist-music-outline"
          title={summary.name}
          description={formatCount(summary.sectionCount, 'section')}
          trailingIcon="chevron-right"
          onPress={() => onSelectSong(summary)}
        />
      </RowGroup>
    );
  }

  return (
    <Sheet
      title={title}
      hasList={isVirtualized}
      footer={<Button label="New song" icon="plus" variant="primary" onPress={onSelectNewSong} />}
      onClose={onClose}
    >
      {summaries.length === 0 && (
        <AppText tone="secondary">Start your first song with this.</AppText>
      )}
      {isVirtualized ? (
        <FlashList
          data={summaries}
          keyExtractor={(summary) => summary.id}
          renderItem={({ item }) => <View className="px-4 pb-3">{renderSong(item)}</View>}
        />
      ) : (
        summaries.map((summary) => <View key={summary.id}>{renderSong(summary)}</View>)
      )}
    </Sheet>
  );
}
