import {
  type NavigationProp,
  type ParamListBase,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { OverlayFrame } from './OverlayFrame';

export interface OverlayEntry {
  children: ReactNode;
  /** Called for the Android back button and the screen reader's escape gesture. */
  onClose: () => void;
  onBackdropPress: () => void;
}

/** Keyed by overlay ID, from bottom to top. */
type OverlayEntries = ReadonlyMap<string, OverlayEntry>;

interface OverlayContextValue {
  setEntries: Dispatch<SetStateAction<OverlayEntries>>;
  hostNavigation: NavigationProp<ParamListBase>;
}

export const OverlayContext = createContext<OverlayContextValue | null>(null);

/**
 * Draws the sheets and dialogs of one root route above its content, tab bar included. A route
 * pushed later, such as the Paywall, covers them and leaves their state intact.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [entriesById, setEntries] = useState<OverlayEntries>(new Map());
  const hostNavigation = useNavigation<NavigationProp<ParamListBase>>();
  const contextValue = useMemo(() => ({ setEntries, hostNavigation }), [hostNavigation]);
  const isFocused = useIsFocused();
  const topEntry = [...entriesById.values()].at(-1);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !topEntry) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topEntry.onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, topEntry]);

  return (
    <OverlayContext.Provider value={contextValue}>
      <View collapsable={false} aria-hidden={topEntry !== undefined} className="flex-1">
        {children}
      </View>
      {[...entriesById].map(([overlayId, entry]) => (
        <OverlayFrame key={overlayId} isTopmost={entry === topEntry} {...entry} />
      ))}
    </OverlayContext.Provider>
  );
}
