import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, Dimensions, Linking, Platform } from 'react-native';

import type { Device } from './device';
import { isTabletSize } from '../theme/layout';

/** Call before the first render: it holds the splash screen and locks phones to portrait. */
export function createExpoDevice(): Device {
  SplashScreen.preventAutoHideAsync().catch(console.warn);
  // Info.plist declares orientations per device class. The Android manifest cannot.
  if (Platform.OS === 'android' && !isTabletSize(Dimensions.get('screen'))) {
    lockAsync(OrientationLock.PORTRAIT_UP).catch(console.warn);
  }

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    hideSplashScreen: SplashScreen.hide,
    openSystemSettings() {
      Linking.openSettings().catch(console.warn);
    },
    playHapticImpact() {
      impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
    },
    setSystemTheme({ isDark, colors }) {
      Appearance.setColorScheme(isDark ? 'dark' : 'light');
      setBackgroundColorAsync(colors.background).catch(console.warn);
    },
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    setScreenReaderFocus(element) {
      AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
    },
    setScreenAwake(isAwake) {
      const request = isAwake ? activateKeepAwakeAsync() : deactivateKeepAwake();
      request.catch(console.warn);
    },
  };
}
