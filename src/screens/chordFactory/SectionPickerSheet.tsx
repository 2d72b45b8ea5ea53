import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { formatLastCards } from '../../components/song/formatLastCards';
import { useVoicings } from '../../hooks/useStores';
import type { Section, Song } from '../../types/song';

interface SectionPickerSheetProps {
  song: Song;
  onSelect: (section: Section) => void;
  onClose: () => void;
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
            description={formatLastCards(section.cards, voicingsById) || 'No chords yet'}
            trailingIcon="plus"
            onPress={() => onSelect(section)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
