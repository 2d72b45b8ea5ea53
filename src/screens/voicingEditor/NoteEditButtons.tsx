import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { addNote, invertNotes, removeHighestNote, shiftOctave } from '../../music/voicingEdits';

interface NoteEditButtonsProps {
  notes: readonly number[];
  onChange: (notes: readonly number[]) => void;
}

const PAIR_CLASS_NAME = 'flex-row gap-2 landscape:flex-1 landscape:flex-col-reverse';

export function NoteEditButtons({ notes, onChange }: NoteEditButtonsProps): ReactElement {
  /** A null `editedNotes` is out of range, which disables the button. */
  function renderButton(label: string, icon: IconName, editedNotes: number[] | null): ReactElement {
    return (
      <Button
        label={label}
        icon={icon}
        isDisabled={editedNotes === null}
        onPress={() => editedNotes && onChange(editedNotes)}
        className="portrait:flex-1"
      />
    );
  }

  return (
    <View className="mb-1 gap-2 landscape:flex-row">
      <View className={PAIR_CLASS_NAME}>
        {renderButton('Invert down', 'arrow-left-bottom', invertNotes(notes, 'down'))}
        {renderButton('Invert up', 'arrow-right-top', invertNotes(notes, 'up'))}
      </View>
      <View className={PAIR_CLASS_NAME}>
        {renderButton('Octave −', 'chevron-double-down', shiftOctave(notes, 'down'))}
        {renderButton('Octave +', 'chevron-double-up', shiftOctave(notes, 'up'))}
      </View>
      <View className={PAIR_CLASS_NAME}>
        {renderButton('Remove note', 'minus', removeHighestNote(notes))}
        {renderButton('Add note', 'plus', addNote(notes))}
      </View>
    </View>
  );
}
