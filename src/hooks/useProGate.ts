import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useEntitlement } from './useStores';
import type { ProFeature } from '../types/entitlement';

type RunWhenUnlocked = (feature: ProFeature, isLocked: boolean, action: () => void) => void;

/**
 * The returned function runs `action` at once when `isLocked` is false. Otherwise it opens the
 * Paywall, which runs `action` after a purchase, so `action` must not capture `isPro`.
 */
export function useProGate(): RunWhenUnlocked {
  const navigation = useNavigation();
  const setPendingAction = useEntitlement((state) => state.setPendingAction);

  return useCallback(
    (feature, isLocked, action) => {
      if (!isLocked) {
        action();
        return;
      }
      Keyboard.dismiss();
      setPendingAction(action);
      navigation.navigate('Paywall', { feature });
    },
    [navigation, setPendingAction],
  );
}
