import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LyricsSheet } from './LyricsSheet';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SectionLabel } from '../../../components/SectionLabel';
import { Touchable } from '../../../components/Touchable';
import type { Section } from '../../../types/song';

export function LyricsRow({ section }: { section: Section }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLyrics = section.lyrics !== '';

  return (
    <View className="grow gap-2">
      <SectionLabel label="Lyrics" />
      <Touchable
        accessibilityLabel={hasLyrics ? `Edit lyrics: ${section.lyrics}` : 'Add lyrics'}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 grow flex-row gap-2 rounded-control border border-border bg-control p-3"
      >
        <AppText
          tone={hasLyrics ? 'primary' : 'secondary'}
          className="flex-1 leading-[21px] tablet:leading-[26px]"
        >
          {hasLyrics ? section.lyrics : 'Add lyrics'}
        </AppText>
        <Icon name="pencil-outline" size={18} tone="secondary" />
      </Touchable>
      {isSheetOpen && <LyricsSheet section={section} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
