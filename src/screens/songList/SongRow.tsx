import { memo, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { describeSongSummary } from './describeSongSummary';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { SongSummary } from '../../types/song';

/** Fits a two-line name. FlashList's grid overlaps its rows when cells of unequal height move. */
const TABLET_ROW_HEIGHT = 104;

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
  const { fontScale } = useWindowDimensions();
  const minHeight = useIsTablet() ? TABLET_ROW_HEIGHT * fontScale : undefined;
  const description = describeSongSummary(summary);

  function handlePress(): void {
    Keyboard.dismiss();
    onOpenSong(summary.id);
  }

  return (
    <View
      className="m-1 flex-row items-center rounded-card border border-border bg-surface pr-1.5"
      style={{ minHeight }}
    >
      <Touchable
        accessibilityLabel={summary.name}
        accessibilityHint={description}
        onPress={handlePress}
        className="flex-1 flex-row items-center gap-3 self-stretch py-3 pl-3 tablet:gap-4 tablet:py-4 tablet:pl-4"
      >
        <View className="h-11 w-11 items-center justify-center rounded-control border border-border bg-control tablet:h-14 tablet:w-14">
          <Icon name="music" size={22} tone="secondary" />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText variant="item" numberOfLines={2}>
            {summary.name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        variant="plain"
        accessibilityLabel={`Options for ${summary.name}`}
        onPress={() => onOpenMenu(summary)}
      />
    </View>
  );
});
