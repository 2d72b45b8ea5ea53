import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChordStrip } from './ChordStrip';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { PlayButton } from '../../../components/PlayButton';
import { Touchable } from '../../../components/Touchable';
import type { ImportMode } from '../../../formats/importedFile';
import { arrangeImportPreview } from '../../../formats/importPreview';
import type { SongCandidate } from '../../../formats/midiImport/songCandidate';
import { usePreview } from '../../../hooks/usePreview';
import { getChordColor } from '../../../theme/chordColors';
import { MAX_CARD_COUNT } from '../../../types/limits';
import { formatCount } from '../../../utils/text';

const MODE_TEXTS: Record<ImportMode, { title: string; description: string }> = {
  detectChords: {
    title: 'Find the chords',
    description: 'The chords behind the tune. Best for a full song.',
  },
  groupOnsets: {
    title: 'Keep every note',
    description: 'A card for each note or chord that is played.',
  },
};

interface ImportModeCardProps {
  mode: ImportMode;
  candidate: SongCandidate;
  isSelected: boolean;
  onSelect: () => void;
}

export function ImportModeCard({
  mode,
  candidate: { song, cardCount },
  isSelected,
  onSelect,
}: ImportModeCardProps): ReactElement {
  const { isPreviewPlaying, playArrangement, stopPreview } = usePreview(`importMode:${mode}`);
  const { title, description } = MODE_TEXTS[mode];
  const cardCountText = formatCount(cardCount, 'card');

  function playPreview(): void {
    if (song) playArrangement(arrangeImportPreview(song));
  }

  function selectMode(): void {
    onSelect();
    playPreview();
  }

  return (
    <View
      className={`rounded-card border ${isSelected ? 'border-accent bg-control' : 'border-border bg-surface'}`}
    >
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={`${title}, ${cardCountText}`}
        accessibilityHint={description}
        disabled={song === null}
        onPress={selectMode}
        className="gap-1 p-3 tablet:p-5"
      >
        <View className="flex-row items-center gap-2">
          <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} size={22} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="item" className="shrink">
              {title}
            </AppText>
            <AppText variant="control" tone="secondary">
              {cardCountText}
            </AppText>
          </View>
        </View>
        <AppText variant="caption" tone="secondary">
          {description}
        </AppText>
      </Touchable>
      <View className="px-3 pb-3 tablet:px-5 tablet:pb-5">
        {song ? (
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <ChordStrip chords={song.cards} />
            </View>
            <PlayButton
              accessibilityLabel={`${isPreviewPlaying ? 'Stop' : 'Preview'} ${title}`}
              icon={isPreviewPlaying ? 'stop' : 'play'}
              color={getChordColor(song.cards[0].root)}
              isFilled={isPreviewPlaying}
              onPress={isPreviewPlaying ? stopPreview : playPreview}
            />
          </View>
        ) : (
          <Notice
            message={`Too many: a song can have up to ${formatCount(MAX_CARD_COUNT, 'card')}.`}
          />
        )}
      </View>
    </View>
  );
}
