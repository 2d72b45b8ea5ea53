import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { OverlayContext, type OverlayEntry } from './OverlayHost';

/** A portal: renders `children` in the nearest `OverlayHost` for as long as it is mounted. */
export function Overlay({ children, onClose, onBackdropPress }: OverlayEntry): null {
  const overlayId = useId();
  const navigation = useNavigation();
  const host = useContext(OverlayContext);
  if (!host) throw new Error('Overlay requires an OverlayHost ancestor');
  const { setEntries, hostNavigation } = host;

  useLayoutEffect(() => {
    const entry = { children, onClose, onBackdropPress };
    setEntries((entries) => new Map(entries).set(overlayId, entry));
  }, [setEntries, overlayId, children, onClose, onBackdropPress]);

  useLayoutEffect(() => {
    // The host mounts `children` one commit later, so an `autoFocus` input keeps its focus.
    Keyboard.dismiss();
    return () => setEntries((entries) => new Map([...entries].filter(([id]) => id !== overlayId)));
  }, [setEntries, overlayId]);

  // A toast's action can open another tab beneath the overlay.
  useEffect(
    () =>
      hostNavigation.addListener('state', () => {
        if (hostNavigation.isFocused() && !navigation.isFocused()) onClose();
      }),
    [hostNavigation, navigation, onClose],
  );

  return null;
}
