import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { BillingNotice } from './BillingNotice';
import { PlanCard } from './PlanCard';
import { describeRenewal, getBuyLabel } from './planText';
import { useHasLargeText } from './useHasLargeText';
import { useOffers } from './useOffers';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useTheme } from '../../hooks/useTheme';
import {
  type BillingMessage,
  STORE_UNAVAILABLE_MESSAGE,
} from '../../services/billing/billingMessages';
import type { PlanId } from '../../types/entitlement';

interface PlanPickerProps {
  /** A subscriber is offered Lifetime only, because Google Play would bill both subscriptions. */
  isSubscriber: boolean;
  isBuying: boolean;
  failureMessage: BillingMessage | null;
  onBuy: (planId: PlanId) => void;
}

export function PlanPicker({
  isSubscriber,
  isBuying,
  failureMessage,
  onBuy,
}: PlanPickerProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useHasLargeText();
  const { offers, reloadOffers } = useOffers();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('annual');

  if (offers === null) {
    return (
      <View className="min-h-[168px] items-center justify-center gap-3">
        <ActivityIndicator color={colors.primary} />
        <AppText tone="secondary">Getting prices from the store…</AppText>
      </View>
    );
  }

  const visibleOffers = offers.filter(({ planId }) => !isSubscriber || planId === 'lifetime');
  if (visibleOffers.length === 0) {
    return (
      <View className="gap-2">
        <BillingNotice {...STORE_UNAVAILABLE_MESSAGE} />
        <Button label="Try again" variant="primary" onPress={reloadOffers} />
      </View>
    );
  }

  const selectedOffer =
    visibleOffers.find(({ planId }) => planId === selectedPlanId) ?? visibleOffers[0];
  return (
    <View className="gap-2.5 tablet:gap-4">
      <View
        role="radiogroup"
        aria-label="Plan"
        className={isStacked ? 'gap-4' : 'flex-row gap-2 tablet:gap-3'}
      >
        {visibleOffers.map((offer) => (
          <View key={offer.planId} className={isStacked ? '' : 'flex-1'}>
            <PlanCard
              offer={offer}
              isSelected={offer === selectedOffer}
              onSelect={() => setSelectedPlanId(offer.planId)}
            />
          </View>
        ))}
      </View>
      {failureMessage && <BillingNotice {...failureMessage} />}
      <Button
        label={getBuyLabel(selectedOffer)}
        variant="primary"
        isBusy={isBuying}
        onPress={() => onBuy(selectedOffer.planId)}
      />
      <AppText variant="caption" tone="secondary" className="text-center">
        {describeRenewal(selectedOffer, isSubscriber)}
      </AppText>
    </View>
  );
}
