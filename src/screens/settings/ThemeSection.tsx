import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { LabeledSection } from '../../components/LabeledSection';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../hooks/useStores';
import { THEME_PRESET_IDS, THEME_PRESETS, type ThemePresetId } from '../../theme/themes';

const THEME_ICONS: Record<ThemePresetId, IconName> = {
  default: 'microphone-variant',
  black: 'moon-waning-crescent',
  light: 'white-balance-sunny',
  ocean: 'waves',
  plum: 'flower',
  forest: 'pine-tree',
};

interface ThemeSwatchProps {
  presetId: ThemePresetId;
  isSelected: boolean;
  onSelect: () => void;
}

/** Drawn in the colours of `presetId`. Only the border uses the active theme. */
function ThemeSwatch({ presetId, isSelected, onSelect }: ThemeSwatchProps): ReactElement {
  const { name, colors } = THEME_PRESETS[presetId];
  // The dark backgrounds look alike at this size; the border colour shows a preset's hue.
  const gradientColor = presetId === 'black' ? colors.background : colors.border;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={name}
      onPress={onSelect}
      className={`grow basis-[30%] gap-4 overflow-hidden rounded-card border-2 p-2.5 tablet:gap-8 tablet:p-3 ${isSelected ? 'border-accent' : 'border-border'}`}
    >
      <LinearGradient colors={[gradientColor, colors.background]} style={StyleSheet.absoluteFill} />
      <View className="flex-row justify-between">
        <View
          className="h-9 w-9 items-center justify-center rounded-full"
          style={{ backgroundColor: colors.accent }}
        >
          <Icon name={THEME_ICONS[presetId]} color={colors.onAccent} />
        </View>
        {isSelected && <Icon name="check-circle" size={18} color={colors.accent} />}
      </View>
      <AppText variant="caption" className="font-bold" style={{ color: colors.accent }}>
        {name}
      </AppText>
    </Touchable>
  );
}

export function ThemeSection(): ReactElement {
  const selectedPresetId = useSettings((state) => state.themePresetId);
  const updateSettings = useSettings((state) => state.updateSettings);

  return (
    <LabeledSection label="Theme">
      <View role="radiogroup" aria-label="Theme" className="flex-row flex-wrap gap-2">
        {THEME_PRESET_IDS.map((themePresetId) => (
          <ThemeSwatch
            key={themePresetId}
            presetId={themePresetId}
            isSelected={themePresetId === selectedPresetId}
            onSelect={() => updateSettings({ themePresetId })}
          />
        ))}
      </View>
    </LabeledSection>
  );
}
