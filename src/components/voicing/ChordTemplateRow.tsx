import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ChordSequence } from './ChordSequence';
import type { ChordTemplate } from '../../music/chordTemplates';
import { getChordColor } from '../../theme/chordColors';
import { AppText } from '../AppText';
import { PlayButton } from '../PlayButton';

interface ChordTemplateRowProps {
  template: ChordTemplate;
  isPlaying: boolean;
  onTogglePreview: () => void;
  /** The button that applies the template. */
  children: ReactNode;
}

export function ChordTemplateRow({
  template: { name, description, voicings },
  isPlaying,
  onTogglePreview,
  children,
}: ChordTemplateRowProps): ReactElement {
  return (
    <View className="gap-2.5 rounded-card border border-border p-2.5 tablet:p-4">
      <View className="flex-row items-center gap-3">
        <PlayButton
          accessibilityLabel={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
          icon={isPlaying ? 'stop' : 'play'}
          color={getChordColor(voicings[0].root)}
          isFilled={isPlaying}
          onPress={onTogglePreview}
        />
        <View className="flex-1">
          <AppText variant="item" numberOfLines={1} adjustsFontSizeToFit>
            {name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        </View>
        {children}
      </View>
      <ChordSequence voicings={voicings} />
    </View>
  );
}
