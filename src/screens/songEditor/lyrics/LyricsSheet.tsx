import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FieldError } from '../../../components/FieldError';
import { Sheet } from '../../../components/Sheet';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { updateSection } from '../../../music/song/sectionEdits';
import { MAX_LYRICS_LENGTH } from '../../../types/limits';
import type { Section } from '../../../types/song';
import { createId } from '../../../utils/createId';
import { countCodePoints, formatCount } from '../../../utils/text';
import { getOptionalTextError } from '../../../utils/validation';

interface LyricsSheetProps {
  section: Section;
  onClose: () => void;
}

/** Saves valid text on each keystroke. The edits made while it is open are one undo step. */
export function LyricsSheet({ section, onClose }: LyricsSheetProps): ReactElement {
  const editSong = useSongEdit();
  const [undoGroupId] = useState(createId);
  const [text, setText] = useState(section.lyrics);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const errorMessage = getOptionalTextError(text, MAX_LYRICS_LENGTH);
  const remainingLength = MAX_LYRICS_LENGTH - countCodePoints(text.trim());
  const lengthDifference = formatCount(Math.abs(remainingLength), 'character');

  function changeText(lyrics: string): void {
    setText(lyrics);
    if (getOptionalTextError(lyrics, MAX_LYRICS_LENGTH) !== null) return;
    editSong((song) => updateSection(song, section.id, { lyrics }), { undoGroupId });
  }

  function requestClose(): void {
    if (errorMessage === null) onClose();
    else setIsConfirmingDiscard(true);
  }

  // The dialog replaces the sheet, because a sheet that was swiped down reopens only on mount.
  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        title="Too long to save"
        message={`Take out ${lengthDifference} to keep your latest changes.`}
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  const footer = (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        {errorMessage !== null && <FieldError message={errorMessage} />}
        <AppText variant="caption" tone="secondary">
          {`${lengthDifference} ${remainingLength < 0 ? 'too many' : 'left'}`}
        </AppText>
      </View>
      <Button label="Done" variant="primary" onPress={requestClose} className="min-w-24" />
    </View>
  );

  return (
    <Sheet title={`Lyrics for ${section.label}`} hasList footer={footer} onClose={requestClose}>
      <AppTextInput
        aria-label="Lyrics"
        placeholder="Write the words for this section. They save as you type."
        value={text}
        onChangeText={changeText}
        multiline
        autoFocus
        textAlignVertical="top"
        className={`mx-4 flex-1 rounded-control border bg-control px-3.5 py-3 text-[16px] tablet:text-[18px] ${errorMessage === null ? 'border-border' : 'border-danger'}`}
      />
    </Sheet>
  );
}
