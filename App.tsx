import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureView } from './src/components/app/FailureView';
import { StoresProvider } from './src/components/app/StoresProvider';
import { ThemeProvider } from './src/components/ThemeProvider';
import { ToastHost } from './src/components/ToastHost';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { ServicesContext } from './src/hooks/useServices';
import { useSettings, useStores } from './src/hooks/useStores';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';

function AppContent(): ReactElement {
  const { playback } = useStores();
  const themePresetId = useSettings((state) => state.themePresetId);
  useAppLifecycle();

  return (
    <ThemeProvider presetId={themePresetId}>
      <ErrorBoundary FallbackComponent={FailureView} onError={playback.stopAllNotes}>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext.Provider value={services}>
          <StoresProvider>
            <AppContent />
          </StoresProvider>
        </ServicesContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
