import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useChordTint } from '../../hooks/useChordTint';
import { useTheme } from '../../hooks/useTheme';
import { CHORD_COLORS } from '../../theme/chordColors';
import { blendColors } from '../../theme/color';

const TOP_COLOR = CHORD_COLORS[0];
const MIDDLE_COLOR = CHORD_COLORS[2];

export function EmptyPalette({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const { backgroundColor, borderColor } = useChordTint(MIDDLE_COLOR);

  return (
    <Touchable
      accessibilityLabel="Add chord"
      onPress={onPress}
      className="flex-1 items-center justify-center gap-2 overflow-hidden rounded-pad border p-6"
      style={{ borderColor }}
    >
      <LinearGradient
        colors={[blendColors(TOP_COLOR, colors.surface, 0.3), backgroundColor, colors.surface]}
        style={StyleSheet.absoluteFill}
      />
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-accent tablet:h-24 tablet:w-24">
        <Icon name="plus" size={40} tone="onAccent" />
      </View>
      <AppText variant="title">Add chord</AppText>
      <AppText tone="secondary" className="max-w-[260px] text-center tablet:max-w-[320px]">
        Start from a mood or pick chords by ear. No music theory needed.
      </AppText>
    </Touchable>
  );
}
