import { createContext, useContext } from 'react';

import { THEME_PRESETS, type ThemePreset } from '../theme/themes';

export const ThemeContext = createContext<ThemePreset>(THEME_PRESETS.default);

/** For computed colours. Static colours use the NativeWind classes of the same names. */
export function useTheme(): ThemePreset {
  return useContext(ThemeContext);
}
