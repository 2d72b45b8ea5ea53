import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { DraftSummary } from './DraftSummary';
import { NoteChips } from './NoteChips';
import { NoteEditButtons } from './NoteEditButtons';
import { PianoStrip } from './piano/PianoStrip';
import { useVoicingDraft } from './useVoicingDraft';
import { VoicingEditorFooter } from './VoicingEditorFooter';
import { VoicingEditorHeader } from './VoicingEditorHeader';
import { KeyboardAvoidingPane } from '../../components/KeyboardAvoidingPane';
import { TextField } from '../../components/TextField';
import { analyzeDraft, getDraftName, isDraftUnsaved } from '../../music/voicingDraft';
import { getChordColor } from '../../theme/chordColors';
import { MAX_VOICING_NAME_LENGTH } from '../../types/limits';
import type { Voicing } from '../../types/voicing';
import { getTextError } from '../../utils/validation';

interface VoicingEditorProps {
  /** Read on mount only. Without it, the editor starts with no notes. */
  voicingId?: string;
  hasBackButton?: boolean;
  /** The editor continues with the saved voicing. */
  onSaved?: (voicing: Voicing) => void;
  onUnsavedChange: (hasUnsavedChanges: boolean) => void;
}

/** Voicing Detail and the Custom Chord builder, as a whole screen or as a tablet pane. */
export function VoicingEditor({
  voicingId,
  hasBackButton = false,
  onSaved,
  onUnsavedChange,
}: VoicingEditorProps): ReactElement {
  const { draft, source, playDraft, toggleKey, setNotes, setName, undoEdit, setSource } =
    useVoicingDraft(voicingId);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isNameFocused, setIsNameFocused] = useState(false);

  const color = getChordColor(analyzeDraft(draft)?.root ?? 0);
  const hasUnsavedChanges = isDraftUnsaved(draft, source);
  const nameError =
    draft.typedName === null ? null : getTextError(draft.typedName, MAX_VOICING_NAME_LENGTH);

  useEffect(() => {
    onUnsavedChange(hasUnsavedChanges);
  }, [onUnsavedChange, hasUnsavedChanges]);

  function scrollToName(): void {
    scrollViewRef.current?.scrollToEnd();
  }

  function handleNameFocus(): void {
    setIsNameFocused(true);
    scrollToName();
  }

  /** The keyboard shortens the scroll view, and an error message lengthens its content. */
  function handleResize(): void {
    if (isNameFocused) scrollToName();
  }

  function handleSaved(voicing: Voicing): void {
    setSource(voicing);
    onSaved?.(voicing);
  }

  return (
    <KeyboardAvoidingPane>
      <VoicingEditorHeader
        source={source}
        hasBackButton={hasBackButton}
        canUndo={draft.undoStack.length > 0}
        onUndo={undoEdit}
      />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleResize}
        onContentSizeChange={handleResize}
      >
        <View className="gap-2 px-4 pb-3 tablet:gap-6 landscape:gap-2">
          <DraftSummary draft={draft} source={source} color={color} onPlay={playDraft} />
          <PianoStrip
            notes={draft.notes}
            color={color}
            scrollTarget={draft.scrollTarget}
            onPressKey={toggleKey}
          />
          <NoteChips notes={draft.notes} color={color} onChange={setNotes} />
          <NoteEditButtons notes={draft.notes} onChange={setNotes} />
          <TextField
            label="Name"
            placeholder="Name your chord"
            value={getDraftName(draft, source)}
            errorMessage={nameError}
            onChangeText={setName}
            onFocus={handleNameFocus}
            onBlur={() => setIsNameFocused(false)}
            autoCorrect={false}
            selectTextOnFocus
            enterKeyHint="done"
          />
        </View>
      </ScrollView>
      <VoicingEditorFooter
        draft={draft}
        source={source}
        isNameValid={nameError === null}
        onInvalidName={scrollToName}
        onSaved={handleSaved}
      />
    </KeyboardAvoidingPane>
  );
}
