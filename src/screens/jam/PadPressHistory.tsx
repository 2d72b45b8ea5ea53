import { memo, type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { SaveToSongSheet } from './SaveToSongSheet';
import { usePadPreview } from './usePadPreview';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SectionLabel } from '../../components/SectionLabel';
import { ChordChip } from '../../components/voicing/ChordChip';
import { joinVoicings } from '../../hooks/usePalette';
import { usePads, useVoicings } from '../../hooks/useStores';
import type { Voicing } from '../../types/voicing';

const PadPressChip = memo(function PadPressChip({ voicing }: { voicing: Voicing }): ReactElement {
  const playPreview = usePadPreview();
  return <ChordChip voicing={voicing} onPress={() => playPreview(voicing)} />;
});

/** The only component that renders on a press. Its height is constant, so that no pad moves. */
export function PadPressHistory(): ReactElement {
  const history = usePads((state) => state.padPressHistory);
  const clearHistory = usePads((state) => state.clearPadPressHistory);
  const voicingsById = useVoicings((state) => state.voicingsById);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const padPresses = joinVoicings(history, voicingsById);

  return (
    <View className="gap-2">
      <SectionLabel label="Just played" />
      <View className="flex-row items-center gap-1 tablet:gap-3">
        {padPresses.length === 0 ? (
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={2}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.4}
            className="flex-1 pr-2"
          >
            Tap high on a pad to play louder, low to play softer.
          </AppText>
        ) : (
          <>
            <ScrollView
              ref={scrollViewRef}
              horizontal
              showsHorizontalScrollIndicator={false}
              onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
              className="flex-1 rounded-full"
              contentContainerClassName="gap-1.5"
            >
              {padPresses.map(({ voicing }, index) => (
                <PadPressChip key={index} voicing={voicing} />
              ))}
            </ScrollView>
            <IconButton
              icon="close"
              variant="plain"
              accessibilityLabel="Clear just played"
              onPress={clearHistory}
            />
          </>
        )}
        <Button
          label="Save to song"
          isDisabled={padPresses.length === 0}
          onPress={() => setIsSheetOpen(true)}
          className="max-w-[45%]"
        />
      </View>
      {isSheetOpen && (
        <SaveToSongSheet padPresses={padPresses} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
