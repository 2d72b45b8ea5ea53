import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SettingsSection } from './SettingsSection';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../hooks/useStores';
import { THEME_PRESET_IDS, THEME_PRESETS, type ThemePreset } from '../../theme/themes';

interface ThemeSwatchProps {
  preset: ThemePreset;
  isSelected: boolean;
  onSelect: () => void;
}

function ThemeSwatch({
  preset: { name, colors },
  isSelected,
  onSelect,
}: ThemeSwatchProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={name}
      onPress={onSelect}
      className={`grow basis-[30%] overflow-hidden rounded-card border-2 bg-surface ${isSelected ? 'border-accent' : 'border-border'}`}
    >
      <View
        className="h-14 flex-row gap-1.5 p-2.5 tablet:h-20"
        style={{ backgroundColor: colors.background }}
      >
        {[colors.accent, colors.secondary, colors.border].map((backgroundColor) => (
          <View key={backgroundColor} className="flex-1 rounded-md" style={{ backgroundColor }} />
        ))}
      </View>
      <View className="min-h-8 flex-row items-center px-2.5 py-1">
        <AppText variant="caption" className="flex-1 font-bold">
          {name}
        </AppText>
        {isSelected && <Icon name="check-circle" size={14} />}
      </View>
    </Touchable>
  );
}

export function ThemeSection(): ReactElement {
  const selectedPresetId = useSettings((state) => state.themePresetId);
  const updateSettings = useSettings((state) => state.updateSettings);

  return (
    <SettingsSection label="Theme">
      <View role="radiogroup" aria-label="Theme" className="flex-row flex-wrap gap-2">
        {THEME_PRESET_IDS.map((themePresetId) => (
          <ThemeSwatch
            key={themePresetId}
            preset={THEME_PRESETS[themePresetId]}
            isSelected={themePresetId === selectedPresetId}
            onSelect={() => updateSettings({ themePresetId })}
          />
        ))}
      </View>
    </SettingsSection>
  );
}
