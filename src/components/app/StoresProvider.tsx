import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { StoresContext } from '../../hooks/useStores';
import type { Services } from '../../services/services';
import { type AppStores, loadAppStores } from '../../store/appStores';
import { ThemeProvider } from '../ThemeProvider';
import { FailureView } from './FailureView';
import { showEventToast } from './showEventToast';

type LoadState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; stores: AppStores };

/**
 * Android can recreate the activity, and so remount the app, in the same JavaScript runtime. The
 * first stores still hold the database connection and the MIDI ports, so they are reused.
 */
const storesByServices = new WeakMap<Services, Promise<AppStores>>();

function loadStoresOnce(services: Services): Promise<AppStores> {
  const storesPromise = storesByServices.get(services) ?? loadAppStores(services, showEventToast);
  storesByServices.set(services, storesPromise);
  return storesPromise;
}

/** Loads the stores behind the splash screen, and offers a retry when that fails. */
export function StoresProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') {
      services.device.hideSplashScreen();
      return;
    }
    loadStoresOnce(services).then(
      (stores) => setState({ status: 'loaded', stores }),
      (error: unknown) => {
        console.error('Loading the stores failed:', error);
        storesByServices.delete(services);
        setState({ status: 'failed', error });
      },
    );
  }, [services, state.status]);

  if (state.status === 'loading') return null;
  if (state.status === 'failed') {
    return (
      <ThemeProvider presetId="default">
        <FailureView
          error={state.error}
          resetErrorBoundary={() => setState({ status: 'loading' })}
        />
      </ThemeProvider>
    );
  }
  return <StoresContext.Provider value={state.stores}>{children}</StoresContext.Provider>;
}
