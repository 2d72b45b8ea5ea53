import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useChordTint } from '../../hooks/useChordTint';
import { spellNotes } from '../../music/chords/analyzeNotes';
import { removeNote } from '../../music/voicingEdits';

interface NoteChipsProps {
  notes: readonly number[];
  color: string;
  onChange: (notes: readonly number[]) => void;
}

export function NoteChips({ notes, color, onChange }: NoteChipsProps): ReactElement {
  const { backgroundColor, borderColor } = useChordTint(color);

  if (notes.length === 0) {
    return (
      <View className="min-h-11 flex-row items-center justify-center gap-2 tablet:min-h-12">
        <Icon name="gesture-tap" tone="secondary" />
        <AppText tone="secondary" className="shrink">
          Tap a key to hear it and add it
        </AppText>
      </View>
    );
  }

  return (
    <ChipRow>
      {[...spellNotes(notes)].map(([note, noteName]) => (
        <Touchable
          key={note}
          accessibilityLabel={`Remove ${noteName}`}
          onPress={() => onChange(removeNote(notes, note))}
          className="min-h-11 flex-row items-center gap-1 rounded-full border pl-3.5 pr-2.5 tablet:min-h-12 tablet:pl-5 tablet:pr-4"
          style={{ backgroundColor, borderColor }}
        >
          <AppText variant="control">{noteName}</AppText>
          <Icon name="close" size={16} />
        </Touchable>
      ))}
    </ChipRow>
  );
}
