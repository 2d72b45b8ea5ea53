import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { describeSongSummary } from './describeSongSummary';
import { OpeningChords } from './OpeningChords';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import type { SongSummary } from '../../types/song';

export interface SongRowActions {
  onOpenSong: (songId: string) => void;
  onOpenMenu: (summary: SongSummary) => void;
}

interface SongRowProps extends SongRowActions {
  summary: SongSummary;
}

export const SongRow = memo(function SongRow({
  summary,
  onOpenSong,
  onOpenMenu,
}: SongRowProps): ReactElement {
  const description = describeSongSummary(summary);

  function handlePress(): void {
    Keyboard.dismiss();
    onOpenSong(summary.id);
  }

  return (
    <View className="mx-4 my-1 rounded-card border border-border bg-surface tablet:my-1.5">
      <Touchable
        accessibilityLabel={summary.name}
        accessibilityHint={description}
        onPress={handlePress}
        className="gap-2.5 p-3 tablet:flex-row tablet:items-center tablet:gap-5 tablet:py-5 tablet:pl-5 tablet:pr-[72px]"
      >
        <View className="gap-0.5 pr-10 tablet:flex-1 tablet:pr-0">
          <AppText variant="item" numberOfLines={2}>
            {summary.name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        </View>
        <OpeningChords summary={summary} />
      </Touchable>
      <View className="absolute right-1.5 top-1.5 tablet:bottom-1.5 tablet:justify-center">
        <IconButton
          icon="dots-horizontal"
          variant="plain"
          accessibilityLabel={`Options for ${summary.name}`}
          onPress={() => onOpenMenu(summary)}
        />
      </View>
    </View>
  );
});
