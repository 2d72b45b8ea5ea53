import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpeningChords } from './useOpeningChords';
import { AppText } from '../../components/AppText';
import { useChordTint } from '../../hooks/useChordTint';
import { getChordColor } from '../../theme/chordColors';
import type { SongSummary } from '../../types/song';
import type { Voicing } from '../../types/voicing';
import { listIndexes } from '../../utils/numbers';

const TILE_COUNT = 4;
/** Tiles have a fixed height, so that a row does not resize when its chords load. */
const MAX_FONT_SCALE = 1.2;

function ChordTile({ voicing }: { voicing: Voicing }): ReactElement {
  const { backgroundColor, borderColor } = useChordTint(getChordColor(voicing.root));

  return (
    <View
      className="flex-1 justify-center rounded-lg border tablet:rounded-control"
      style={{ backgroundColor, borderColor }}
    >
      <AppText
        variant="control"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="px-1 text-center"
      >
        {voicing.name}
      </AppText>
    </View>
  );
}

export function OpeningChords({ summary }: { summary: SongSummary }): ReactElement {
  const voicings = useOpeningChords(summary);

  return (
    <View aria-hidden className="h-9 flex-row gap-1.5 tablet:h-16 tablet:w-[45%] tablet:gap-2">
      {voicings?.length === 0 ? (
        <View className="flex-1 items-center justify-center rounded-lg border border-dashed border-border tablet:rounded-control">
          <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Tap to add chords
          </AppText>
        </View>
      ) : (
        listIndexes(TILE_COUNT).map((index) =>
          voicings?.[index] ? (
            <ChordTile key={index} voicing={voicings[index]} />
          ) : (
            <View
              key={index}
              className="flex-1 rounded-lg border border-dashed border-border tablet:rounded-control"
            />
          ),
        )
      )}
    </View>
  );
}
