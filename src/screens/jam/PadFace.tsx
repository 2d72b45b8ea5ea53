import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { useChordTint } from '../../hooks/useChordTint';
import { useTheme } from '../../hooks/useTheme';
import { ON_CHORD_COLOR } from '../../theme/chordColors';
import { blendColors } from '../../theme/color';
import type { Voicing } from '../../types/voicing';

interface PadFaceProps {
  voicing: Pick<Voicing, 'name' | 'mood'>;
  color: string;
  isHighlighted?: boolean;
  isLocked?: boolean;
}

/** A phone pad is about 76 pt wide, so a longer name gets smaller type before it wraps. */
function getNameClassName({ length }: string): string {
  if (length <= 3) return 'text-[24px] tablet:text-[38px]';
  if (length <= 5) return 'text-[18px] tablet:text-[34px]';
  if (length <= 7) return 'text-[14px] tablet:text-[28px]';
  return 'text-[12px] tablet:text-[20px]';
}

/** Fills its parent. The gradient is strongest at the top, where a touch is loudest. */
export function PadFace({
  voicing,
  color,
  isHighlighted = false,
  isLocked = false,
}: PadFaceProps): ReactElement {
  const { colors, isDark } = useTheme();
  const baseColor = isLocked ? colors.border : color;
  const { borderColor } = useChordTint(baseColor);
  const topColor = blendColors(baseColor, colors.surface, isDark ? 0.32 : 0.5);
  const bottomColor = blendColors(baseColor, colors.surface, isDark ? 0.05 : 0.12);

  return (
    <View
      className="flex-1 justify-end overflow-hidden rounded-pad border py-2.5 pl-2 pr-0.5 tablet:py-4 tablet:pl-4 tablet:pr-2"
      style={{ borderColor: isHighlighted || isLocked ? baseColor : borderColor }}
    >
      <LinearGradient
        colors={isHighlighted ? [color, color] : [topColor, bottomColor]}
        style={StyleSheet.absoluteFill}
      />
      {isLocked && (
        <View className="absolute right-2 top-2 tablet:right-4 tablet:top-4">
          <Icon name="lock" size={18} tone="secondary" />
        </View>
      )}
      <Text
        numberOfLines={4}
        maxFontSizeMultiplier={1.2}
        className={`font-extrabold tracking-[-0.3px] ${getNameClassName(voicing.name)}`}
        style={{
          color: isHighlighted ? ON_CHORD_COLOR : colors[isLocked ? 'secondary' : 'primary'],
        }}
      >
        {voicing.name}
      </Text>
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
        className="text-[11px] font-semibold tablet:text-[15px]"
        style={{ color: isHighlighted ? ON_CHORD_COLOR : colors.secondary }}
      >
        {isLocked ? 'Needs Pro' : voicing.mood}
      </Text>
    </View>
  );
}
