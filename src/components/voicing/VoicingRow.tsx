import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MiniKeyboard } from './MiniKeyboard';
import { formatVoicingDescription } from '../../music/voicingLabels';
import { getChordColor } from '../../theme/chordColors';
import type { Voicing } from '../../types/voicing';
import { AppText } from '../AppText';
import { getControlLabel } from '../controlStyles';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PlayButton } from '../PlayButton';
import { Touchable } from '../Touchable';

/** Larger text needs the width of the mini keyboard. */
const MAX_FONT_SCALE_WITH_KEYBOARD = 1.3;

interface VoicingRowProps {
  voicing: Voicing;
  isLocked?: boolean;
  isPlaying?: boolean;
  isSelected?: boolean;
  onPlay: () => void;
  onPress: () => void;
  onAdd: () => void;
  /** When defined, the trailing button opens a menu instead of calling `onAdd`. */
  onOpenMenu?: () => void;
}

export function VoicingRow({
  voicing,
  isLocked = false,
  isPlaying = false,
  isSelected = false,
  onPlay,
  onPress,
  onAdd,
  onOpenMenu,
}: VoicingRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const color = getChordColor(voicing.root);
  const description = formatVoicingDescription(voicing);
  // Several voicings share a name and differ only in spacing.
  const qualifiedName = `${voicing.name}, ${voicing.spacing}`;

  return (
    <View
      className={`flex-row items-center rounded-card border px-2.5 ${isSelected ? 'border-accent bg-control' : 'border-border bg-surface'}`}
    >
      <PlayButton
        accessibilityLabel={`Play ${qualifiedName}`}
        color={color}
        isFilled={isPlaying}
        onPress={onPlay}
      />
      <Touchable
        accessibilityLabel={getControlLabel(`${voicing.name}, ${description}`, isLocked)}
        aria-selected={isSelected}
        onPress={() => onPress()}
        className="min-h-[62px] flex-1 flex-row items-center gap-1.5 px-2.5 py-2 tablet:min-h-[72px]"
      >
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <AppText variant="item" numberOfLines={2} className="shrink">
              {voicing.name}
            </AppText>
            {isSelected && <Icon name="check-circle" size={16} />}
            {isLocked && onOpenMenu && <Icon name="lock" size={14} tone="secondary" />}
          </View>
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        </View>
        {fontScale <= MAX_FONT_SCALE_WITH_KEYBOARD && (
          <MiniKeyboard notes={voicing.notes} color={color} className="h-6 w-[40%] max-w-40" />
        )}
      </Touchable>
      {onOpenMenu ? (
        <IconButton
          icon="dots-horizontal"
          accessibilityLabel={`Options for ${voicing.name}`}
          onPress={onOpenMenu}
        />
      ) : (
        <IconButton
          icon="plus"
          accessibilityLabel={`Add ${qualifiedName}`}
          isLocked={isLocked}
          onPress={onAdd}
        />
      )}
    </View>
  );
}
