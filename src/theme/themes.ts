export interface ThemeColors {
  background: string;
  surface: string;
  control: string;
  border: string;
  /** Text. */
  primary: string;
  /** Secondary text. */
  secondary: string;
  accent: string;
  onAccent: string;
  success: string;
  danger: string;
}

export interface ThemePreset {
  name: string;
  isDark: boolean;
  colors: ThemeColors;
}

export const THEME_PRESET_IDS = ['default', 'black', 'light', 'ocean', 'plum', 'forest'] as const;
export type ThemePresetId = (typeof THEME_PRESET_IDS)[number];

const DEFAULT_COLORS: ThemeColors = {
  background: '#0b0b0c',
  surface: '#121214',
  control: '#19191b',
  border: '#29292c',
  primary: '#f4f4f5',
  secondary: '#a1a1a8',
  accent: '#ffffff',
  onAccent: '#0b0b0c',
  success: '#4ade80',
  danger: '#f87171',
};

function createDarkPreset(name: string, overrides: Partial<ThemeColors>): ThemePreset {
  return { name, isDark: true, colors: { ...DEFAULT_COLORS, ...overrides } };
}

export const THEME_PRESETS: Record<ThemePresetId, ThemePreset> = {
  default: createDarkPreset('Studio', {}),
  black: createDarkPreset('True black', {
    background: '#000000',
    surface: '#08080a',
    control: '#131315',
    border: '#252528',
  }),
  light: {
    name: 'Light',
    isDark: false,
    colors: {
      background: '#f5f5f7',
      surface: '#ffffff',
      control: '#ececef',
      border: '#d6d6db',
      primary: '#141416',
      secondary: '#52525b',
      accent: '#141416',
      onAccent: '#ffffff',
      success: '#136c34',
      danger: '#b01c1c',
    },
  },
  ocean: createDarkPreset('Ocean', {
    background: '#060d16',
    surface: '#0b1522',
    control: '#111e2e',
    border: '#213349',
    secondary: '#9db0c7',
    accent: '#bfe0ff',
  }),
  plum: createDarkPreset('Plum', {
    background: '#100915',
    surface: '#180f20',
    control: '#21162c',
    border: '#372748',
    secondary: '#b7a5c7',
    accent: '#e8d2ff',
  }),
  forest: createDarkPreset('Forest', {
    background: '#070e0a',
    surface: '#0c1711',
    control: '#122019',
    border: '#22372c',
    secondary: '#9db5a7',
    accent: '#c6f2d7',
  }),
};
