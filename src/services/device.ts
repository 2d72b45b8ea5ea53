import type { HostInstance } from 'react-native';

import type { ThemePreset } from '../theme/themes';

/** Best-effort effects: a device that lacks the capability ignores the call. */
export interface Device {
  readonly appVersion: string;
  playHapticImpact(): void;
  setScreenAwake(isAwake: boolean): void;
  /** Themes the window behind the app and system UI such as the share sheet. */
  setSystemTheme(theme: ThemePreset): void;
  isScreenReaderEnabled(): Promise<boolean>;
  setScreenReaderFocus(element: HostInstance): void;
  hideSplashScreen(): void;
  /** Opens the app's page in the system settings, where permissions are granted. */
  openSystemSettings(): void;
}
