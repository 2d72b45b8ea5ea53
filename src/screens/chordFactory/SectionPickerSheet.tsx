import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useVoicings } from '../../hooks/useStores';
import { getCardVoicing } from '../../music/songQueries';
import type { Section, Song } from '../../types/song';
import type { VoicingsById } from '../../types/voicing';

const MAX_LISTED_CARD_COUNT = 4;

interface SectionPickerSheetProps {
  song: Song;
  onSelect: (section: Section) => void;
  onClose: () => void;
}

function formatLastCards({ cards }: Section, voicingsById: VoicingsById): string {
  if (cards.length === 0) return 'No chords yet';
  const names = cards
    .slice(-MAX_LISTED_CARD_COUNT)
    .map((card) => getCardVoicing(card, voicingsById)?.name ?? 'Rest')
    .join(' · ');
  return cards.length > MAX_LISTED_CARD_COUNT ? `… ${names}` : names;
}

export function SectionPickerSheet({
  song,
  onSelect,
  onClose,
}: SectionPickerSheetProps): ReactElement {
  const voicingsById = useVoicings((state) => state.voicingsById);

  return (
    <Sheet title="Choose a section" subtitle={song.name} onClose={onClose}>
      <RowGroup>
        {song.sections.map((section) => (
          <ActionRow
            key={section.id}
            title={section.label}
            description={formatLastCards(section, voicingsById)}
            trailingIcon="plus"
            onPress={() => onSelect(section)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
