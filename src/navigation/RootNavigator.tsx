import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { TabNavigator } from './TabNavigator';
import { OverlayHost } from '../components/overlay/OverlayHost';
import { useSettings } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import { LegalDocumentScreen } from '../screens/LegalDocumentScreen';
import { MidiConnectionsScreen } from '../screens/MidiConnectionsScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { TourScreen } from '../screens/TourScreen';
import { VoicingEditorScreen } from '../screens/VoicingEditorScreen';
import type { ThemePreset } from '../theme/themes';
import type { RootStackParamList } from '../types/routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ isDark, colors }: ThemePreset): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.primary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isTourCompleted = useSettings((state) => state.isTourCompleted);
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName={isTourCompleted ? 'Tabs' : 'Tour'}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
        <Stack.Screen
          name="Tour"
          component={TourScreen}
          options={{ animation: 'fade', fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="VoicingEditor"
          component={VoicingEditorScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="MidiConnections" component={MidiConnectionsScreen} />
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
        {/* A native modal would cover the toasts on iOS, so the Paywall is an ordinary route. */}
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
