import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeCost, PLAN_LABELS, TRIAL_LABEL } from './planText';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Offer } from '../../services/billing/billing';

interface PlanCardProps {
  offer: Offer;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({ offer, isSelected, onSelect }: PlanCardProps): ReactElement {
  const { name, period } = PLAN_LABELS[offer.planId];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${name}, ${describeCost(offer)}`}
      onPress={onSelect}
      className={`grow rounded-card border-2 px-2.5 pb-2 pt-3 tablet:p-4 ${isSelected ? 'border-accent bg-control' : 'border-border bg-surface'}`}
    >
      {offer.isTrialEligible && (
        <View className="absolute -top-3 self-center rounded-full bg-accent px-2 py-0.5">
          <AppText
            variant="caption"
            tone="onAccent"
            maxFontSizeMultiplier={1.2}
            className="font-bold"
          >
            {TRIAL_LABEL}
          </AppText>
        </View>
      )}
      <View className="flex-row items-center justify-between">
        <AppText variant="caption" className="font-bold">
          {name}
        </AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={16}
          tone={isSelected ? 'primary' : 'secondary'}
        />
      </View>
      <AppText variant="item" numberOfLines={1} adjustsFontSizeToFit className="mt-1">
        {offer.displayPrice}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {period}
      </AppText>
    </Touchable>
  );
}
