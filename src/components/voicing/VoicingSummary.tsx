import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MiniKeyboard } from './MiniKeyboard';
import { formatVoicingDescription } from '../../music/voicingLabels';
import { getChordColor } from '../../theme/chordColors';
import type { Voicing } from '../../types/voicing';
import { AppText } from '../AppText';

// Past either limit the name no longer fits beside the mini keyboard on a small phone.
const MAX_INLINE_NAME_LENGTH = 10;
const MAX_INLINE_FONT_SCALE = 1.2;

interface VoicingSummaryProps {
  voicing: Voicing;
  /** Status icons that follow the name. */
  children: ReactNode;
}

export function VoicingSummary({ voicing, children }: VoicingSummaryProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isInline =
    voicing.name.length <= MAX_INLINE_NAME_LENGTH && fontScale <= MAX_INLINE_FONT_SCALE;

  return (
    <View className={`gap-1.5 ${isInline ? 'flex-row items-center justify-between' : 'flex-col'}`}>
      <View className="shrink">
        <View className="flex-row items-center gap-1.5">
          <AppText variant="item" numberOfLines={3} className="shrink">
            {voicing.name}
          </AppText>
          {children}
        </View>
        <AppText variant="caption" tone="secondary">
          {formatVoicingDescription(voicing)}
        </AppText>
      </View>
      <MiniKeyboard
        notes={voicing.notes}
        color={getChordColor(voicing.root)}
        className={isInline ? 'h-6 w-[40%] max-w-40' : 'h-4 w-28'}
      />
    </View>
  );
}
