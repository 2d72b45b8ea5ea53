import type { ReactElement } from 'react';
import { View } from 'react-native';

import { VoicingSummary } from './VoicingSummary';
import { formatVoicingDescription } from '../../music/voicingLabels';
import { getChordColor } from '../../theme/chordColors';
import type { Voicing } from '../../types/voicing';
import { getControlLabel } from '../controlStyles';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PlayButton } from '../PlayButton';
import { Touchable } from '../Touchable';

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
        className="min-h-[62px] flex-1 justify-center px-2.5 py-2 tablet:min-h-[72px]"
      >
        <VoicingSummary voicing={voicing}>
          {isSelected && <Icon name="check-circle" size={16} />}
          {isLocked && onOpenMenu && <Icon name="lock" size={14} tone="secondary" />}
        </VoicingSummary>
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
