import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { PlayButton } from '../../components/PlayButton';
import { analyzeDraft, hasEditedNotes, type VoicingDraft } from '../../music/voicingDraft';
import { MAX_VOICING_NOTE_COUNT } from '../../types/limits';
import type { Voicing } from '../../types/voicing';

/** A longer name does not fit beside the Play button in display type on a 360 pt screen. */
const MAX_DISPLAY_NAME_LENGTH = 8;
const NOTE_LIMIT_MESSAGE = `${MAX_VOICING_NOTE_COUNT} notes is the limit. Remove one first.`;

interface DraftSummaryProps {
  draft: VoicingDraft;
  source: Voicing | undefined;
  color: string;
  onPlay: () => void;
}

function describeOrigin(draft: VoicingDraft, source: Voicing | undefined): ReactNode {
  if (!source) return 'New chord';
  if (!hasEditedNotes(draft, source)) return source.isFactory ? 'From the library' : 'Your chord';
  // In upper case, Cm7 would read as CM7, which is another chord.
  return (
    <>
      Edited from <Text className="normal-case">{source.name}</Text>
    </>
  );
}

/** The detected name and mood. Its height is constant, so the piano stays still between taps. */
export function DraftSummary({ draft, source, color, onPlay }: DraftSummaryProps): ReactElement {
  const analysis = analyzeDraft(draft);
  const name = analysis?.name ?? 'No notes yet';
  const description = analysis
    ? `${analysis.mood} · ${draft.notes.length} of ${MAX_VOICING_NOTE_COUNT} notes`
    : `Pick 1 to ${MAX_VOICING_NOTE_COUNT} notes by ear`;

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <AppText variant="label" tone="secondary" numberOfLines={1}>
          {describeOrigin(draft, source)}
        </AppText>
        <View className="min-h-[56px] justify-center tablet:min-h-[72px]">
          <AppText
            role="heading"
            aria-live="polite"
            variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {name}
          </AppText>
        </View>
        <View className="min-h-[18px] justify-center tablet:min-h-5">
          {draft.isNoteLimitExceeded ? (
            <FieldError message={NOTE_LIMIT_MESSAGE} />
          ) : (
            <AppText variant="caption" tone="secondary">
              {description}
            </AppText>
          )}
        </View>
      </View>
      {analysis && (
        <PlayButton
          accessibilityLabel="Play chord"
          size="large"
          isFilled
          color={color}
          onPress={onPlay}
        />
      )}
    </View>
  );
}
