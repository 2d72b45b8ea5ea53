import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionRow } from '../../../components/ActionRow';
import { Chip } from '../../../components/Chip';
import type { RowContentProps } from '../../../components/RowContent';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useStores } from '../../../hooks/useStores';
import { addSection, duplicateSection } from '../../../music/song/sectionEdits';
import type { SongEdit } from '../../../store/songEditorStore';
import { SECTION_KINDS, type Section, type SectionKind } from '../../../types/song';

const KIND_ROWS: Record<SectionKind, Pick<RowContentProps, 'icon' | 'description'>> = {
  A: { icon: 'alpha-a-box-outline', description: 'A verse, or your main idea' },
  B: { icon: 'alpha-b-box-outline', description: 'A second idea, or the build-up' },
  Chorus: { icon: 'microphone-variant', description: 'The part everyone sings' },
  Bridge: { icon: 'bridge', description: 'A change of scene before the end' },
};

interface AddSectionSheetProps {
  sections: Section[];
  onAdded: (sectionId: string) => void;
  onClose: () => void;
}

export function AddSectionSheet({
  sections,
  onAdded,
  onClose,
}: AddSectionSheetProps): ReactElement {
  const { songEditorStore } = useStores();
  const editSong = useSongEdit();
  const filledSections = sections.filter(({ cards }) => cards.length > 0);

  function appendSection(edit: SongEdit): void {
    const isAdded = editSong(edit);
    const lastSection = songEditorStore.getState().song?.sections.at(-1);
    if (isAdded && lastSection) onAdded(lastSection.id);
    onClose();
  }

  return (
    <Sheet title="Add section" subtitle="You can rename it later" onClose={onClose}>
      <RowGroup>
        {SECTION_KINDS.map((kind) => (
          <ActionRow
            key={kind}
            {...KIND_ROWS[kind]}
            title={kind}
            accessibilityLabel={`Add ${kind}`}
            trailingIcon="plus"
            onPress={() => appendSection((song) => addSection(song, kind))}
          />
        ))}
      </RowGroup>
      {filledSections.length > 0 && (
        <>
          <SectionLabel label="Or repeat one" />
          <View className="flex-row flex-wrap gap-2">
            {filledSections.map(({ id, label }) => (
              <Chip
                key={id}
                icon="content-copy"
                label={label}
                accessibilityLabel={`Repeat ${label}`}
                onPress={() =>
                  appendSection((song) => duplicateSection(song, id, song.sections.length))
                }
              />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}
