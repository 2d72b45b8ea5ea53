import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PlayButton } from '../../components/PlayButton';
import type { ChordTemplate } from '../../music/chordTemplates';
import { getChordColor } from '../../theme/chordColors';

interface PaletteTemplateRowProps {
  template: ChordTemplate;
  isLocked: boolean;
  isPlaying: boolean;
  onTogglePreview: () => void;
  onSelect: () => void;
}

export function PaletteTemplateRow({
  template: { name, description, voicings },
  isLocked,
  isPlaying,
  onTogglePreview,
  onSelect,
}: PaletteTemplateRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 bg-surface p-2.5 tablet:gap-4 tablet:px-4">
      <PlayButton
        accessibilityLabel={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
        icon={isPlaying ? 'stop' : 'play'}
        color={getChordColor(voicings[0].root)}
        isFilled={isPlaying}
        onPress={onTogglePreview}
      />
      <View className="flex-1">
        <AppText variant="item">{name}</AppText>
        <AppText variant="caption" tone="secondary">
          {description}
        </AppText>
        <View className="mt-1.5 max-w-[140px] flex-row gap-0.5 tablet:max-w-[220px]">
          {voicings.map(({ id, root }) => (
            <View
              key={id}
              className="h-1 flex-1 rounded-full"
              style={{ backgroundColor: getChordColor(root) }}
            />
          ))}
        </View>
      </View>
      <Button
        label="Use"
        accessibilityLabel={`Use ${name}`}
        isLocked={isLocked}
        onPress={onSelect}
      />
    </View>
  );
}
