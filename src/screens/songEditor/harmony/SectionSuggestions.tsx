import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ProgressionTemplateSheet } from './ProgressionTemplateSheet';
import { useSongSuggestions } from './useSongSuggestions';
import { ActionRow } from '../../../components/ActionRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { SuggestionRow } from '../../../components/voicing/SuggestionRow';
import { useSongEditor } from '../../../hooks/useStores';
import type { Section, Song } from '../../../types/song';
import { useAddCards } from '../useAddCards';

function ChordSuggestionRow({ song, section }: { song: Song; section: Section }): ReactElement {
  const position = { sectionId: section.id, cardIndex: section.cards.length };
  const suggestions = useSongSuggestions(song, position);
  const addCards = useAddCards(section.id);

  return (
    <SuggestionRow
      {...suggestions}
      instrument={song.instrument}
      onAdd={(voicing) => addCards([voicing.id])}
    />
  );
}

export function SectionSuggestions({ section }: { section: Section }): ReactElement | null {
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);
  const song = useSongEditor((state) => state.song);
  // A list can render a row once more after its section has been removed.
  if (!song?.sections.some(({ id }) => id === section.id)) return null;

  return (
    <View className="gap-3 tablet:gap-5">
      {section.cards.length === 0 && (
        <RowGroup>
          <ActionRow
            title="Starters"
            description="Chords that already go together"
            icon="creation"
            trailingIcon="chevron-right"
            onPress={() => setIsTemplateSheetOpen(true)}
          />
        </RowGroup>
      )}
      <View className="gap-2">
        <SectionLabel label="Try next" />
        <ChordSuggestionRow song={song} section={section} />
      </View>
      {isTemplateSheetOpen && (
        <ProgressionTemplateSheet
          sectionId={section.id}
          onClose={() => setIsTemplateSheetOpen(false)}
        />
      )}
    </View>
  );
}
