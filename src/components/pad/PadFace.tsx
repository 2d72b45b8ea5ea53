import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { getPadFaceColors } from './padFaceColors';
import { useTheme } from '../../hooks/useTheme';
import type { Voicing } from '../../types/voicing';
import { Icon } from '../Icon';

interface PadFaceProps {
  voicing: Pick<Voicing, 'name' | 'mood'>;
  color: string;
  isHighlighted?: boolean;
  isLocked?: boolean;
}

/** Below this window side, even a tablet's pads are too small for the large type. */
const LARGE_TYPE_MIN_WINDOW_SIDE_PT = 740;
/** A name up to this length shrinks to fit, because a chord symbol must not break in two. */
const MAX_SINGLE_LINE_NAME_LENGTH = 10;
const MAX_NAME_LINE_COUNT = 5;

/** A phone pad is about 76 pt wide, so a longer name gets smaller type before it wraps. */
function getNameClassName({ length }: string, isLarge: boolean): string {
  if (length <= 3) return isLarge ? 'text-[34px]' : 'text-[24px]';
  if (length <= 5) return isLarge ? 'text-[34px]' : 'text-[18px] tablet:text-[24px]';
  if (length <= 7) return isLarge ? 'text-[28px]' : 'text-[14px] tablet:text-[24px]';
  if (length <= MAX_SINGLE_LINE_NAME_LENGTH) return 'text-[12px] tablet:text-[22px]';
  return isLarge ? 'text-[18px]' : 'text-[12px] tablet:text-[14px]';
}

/** Fills its parent. */
export function PadFace({
  voicing,
  color,
  isHighlighted = false,
  isLocked = false,
}: PadFaceProps): ReactElement {
  const theme = useTheme();
  const { width, height } = useWindowDimensions();
  const isLarge = Math.min(width, height) >= LARGE_TYPE_MIN_WINDOW_SIDE_PT;
  const colors = getPadFaceColors(color, { isHighlighted, isLocked }, theme);

  return (
    <View
      className={`flex-1 justify-end overflow-hidden rounded-pad border pt-1 ${isLarge ? 'pb-3.5 pl-4 pr-2' : 'pb-2.5 pl-2 pr-0.5'}`}
      style={{ borderColor: colors.borderColor }}
    >
      <LinearGradient colors={colors.gradientColors} style={StyleSheet.absoluteFill} />
      {isLocked && (
        <View className="absolute right-2 top-2 tablet:right-4 tablet:top-4">
          <Icon name="lock" size={18} tone="secondary" />
        </View>
      )}
      <Text
        numberOfLines={voicing.name.length > MAX_SINGLE_LINE_NAME_LENGTH ? MAX_NAME_LINE_COUNT : 1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className={`shrink font-extrabold tracking-[-0.3px] ${getNameClassName(voicing.name, isLarge)}`}
        style={{ color: colors.nameColor }}
      >
        {voicing.name}
      </Text>
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
        className={`font-semibold ${isLarge ? 'text-[15px]' : 'text-[11px]'}`}
        style={{ color: colors.captionColor }}
      >
        {isLocked ? 'Needs Pro' : voicing.mood}
      </Text>
    </View>
  );
}
