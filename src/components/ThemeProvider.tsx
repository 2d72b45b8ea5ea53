import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { ThemeContext } from '../hooks/useTheme';
import { parseHexColor } from '../theme/color';
import { THEME_PRESETS, type ThemeColors, type ThemePresetId } from '../theme/themes';

interface ThemeProviderProps {
  presetId: ThemePresetId;
  children: ReactNode;
}

function createCssVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hexColor]) => [
      `--color-${token}`,
      parseHexColor(hexColor).join(' '),
    ]),
  );
}

export function ThemeProvider({ presetId, children }: ThemeProviderProps): ReactElement {
  const { device } = useServices();
  const theme = THEME_PRESETS[presetId];
  const cssVariables = useMemo(() => vars(createCssVariables(theme.colors)), [theme]);

  useEffect(() => device.setSystemTheme(theme), [device, theme]);

  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={cssVariables}>
        {children}
      </View>
    </ThemeContext.Provider>
  );
}
