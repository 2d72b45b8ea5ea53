import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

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

/** Below this window side, even a tablet's pads are too small for the large type. */
const LARGE_TYPE_MIN_WINDOW_SIDE = 740;

/** A phone pad is about 76 pt wide, so a longer name gets smaller type before it wraps. */
function getNameClassName({ length }: string, isLarge: boolean): string {
  if (length <= 3) return isLarge ? 'text-[34px]' : 'text-[24px]';
  if (length <= 5) return isLarge ? 'text-[34px]' : 'text-[18px]';
  if (length <= 7) return isLarge ? 'text-[28px]' : 'text-[14px]';
  return isLarge ? 'text-[22px]' : 'text-[12px]';
}

/** Fills its parent. The gradient is strongest at the top, where a touch is loudest. */
export function PadFace({
  voicing,
  color,
  isHighlighted = false,
  isLocked = false,
}: PadFaceProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { width, height } = useWindowDimensions();
  const isLarge = Math.min(width, height) >= LARGE_TYPE_MIN_WINDOW_SIDE;
  const baseColor = isLocked ? colors.border : color;
  const { borderColor } = useChordTint(baseColor);
  const topColor = blendColors(baseColor, colors.surface, isDark ? 0.32 : 0.5);
  const bottomColor = blendColors(baseColor, colors.surface, isDark ? 0.05 : 0.12);

  return (
    <View
      className={`flex-1 justify-end overflow-hidden rounded-pad border pt-1 ${isLarge ? 'pb-3.5 pl-4 pr-2' : 'pb-2.5 pl-2 pr-0.5'}`}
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
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className={`shrink font-extrabold tracking-[-0.3px] ${getNameClassName(voicing.name, isLarge)}`}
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
        className={`font-semibold ${isLarge ? 'text-[15px]' : 'text-[11px]'}`}
        style={{ color: isHighlighted ? ON_CHORD_COLOR : colors.secondary }}
      >
        {isLocked ? 'Needs Pro' : voicing.mood}
      </Text>
    </View>
  );
}
