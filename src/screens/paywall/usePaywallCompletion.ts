import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isSubscription } from '../../entitlement/isSubscription';
import { useEntitlement, useIsPro, useStores } from '../../hooks/useStores';
import { showToast } from '../../services/toast';

interface PaywallCompletion {
  /** The user had an active subscription when the Paywall opened. */
  isSubscriber: boolean;
  /** The subscriber now also owns Lifetime, which does not end the subscription. */
  hasUpgradedToLifetime: boolean;
}

/**
 * Closes the Paywall and runs `pendingAction` when Pro becomes active by any route: a purchase, a
 * restore or an approval. Leaving the Paywall in any other way discards `pendingAction`.
 */
export function usePaywallCompletion(): PaywallCompletion {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { entitlementStore } = useStores();
  const isPro = useIsPro();
  const entitlement = useEntitlement((state) => state.entitlement);
  const [isSubscriber] = useState(isPro && isSubscription(entitlement));
  const isUnlocked = isPro && !isSubscriber;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        entitlementStore.getState().setPendingAction(null),
      ),
    [navigation, entitlementStore],
  );

  useEffect(() => {
    if (!isUnlocked || !isFocused) return;
    const { pendingAction } = entitlementStore.getState();
    showToast({ kind: 'success', title: 'Pro is unlocked' });
    navigation.goBack();
    pendingAction?.();
  }, [isUnlocked, isFocused, navigation, entitlementStore]);

  return {
    isSubscriber,
    hasUpgradedToLifetime: isSubscriber && entitlement?.source === 'lifetime',
  };
}
