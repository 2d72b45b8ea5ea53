import type { ReactElement } from 'react';

import { useVoicings } from '../../hooks/useStores';
import type { Section, Song } from '../../types/song';
import { ActionRow } from '../ActionRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { formatLastCards } from '../song/formatLastCards';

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
