import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { OverlayContext, type OverlayEntry } from './OverlayHost';

/** A portal: renders `children` in the nearest `OverlayHost` for as long as it is mounted. */
export function Overlay({ children, onClose }: OverlayEntry): null {
  const overlayId = useId();
  const setEntries = useContext(OverlayContext);
  if (!setEntries) throw new Error('Overlay requires an OverlayHost ancestor');

  useLayoutEffect(() => {
    setEntries((entries) => new Map(entries).set(overlayId, { children, onClose }));
  }, [setEntries, overlayId, children, onClose]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setEntries((entries) => new Map([...entries].filter(([id]) => id !== overlayId)));
  }, [setEntries, overlayId]);

  return null;
}
