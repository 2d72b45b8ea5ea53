import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getProStatus } from './proStatus';
import { ActionRow } from '../../components/ActionRow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { LabeledSection } from '../../components/LabeledSection';
import { RowGroup } from '../../components/RowGroup';
import { isSubscription } from '../../entitlement/isSubscription';
import { useBillingActions } from '../../hooks/useBillingActions';
import { useEntitlement, useIsPro } from '../../hooks/useStores';

export function ProSection(): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const entitlement = useEntitlement((state) => state.entitlement);
  const { activeRequest, restorePurchases, manageSubscription } = useBillingActions();
  const { title, description } = getProStatus(entitlement, isPro, new Date());
  const openPaywall = (): void => navigation.navigate('Paywall', {});

  return (
    <LabeledSection label="Your plan">
      <RowGroup>
        <View className="gap-3 bg-surface p-3.5 tablet:p-5">
          <View accessible className="flex-row items-center gap-3">
            <View className="flex-1 gap-0.5">
              <AppText variant="heading">{title}</AppText>
              <AppText tone="secondary">{description}</AppText>
            </View>
            {isPro && <Icon name="check-decagram" size={28} tone="success" />}
          </View>
          {!isPro && <Button label="See Pro plans" variant="primary" onPress={openPaywall} />}
        </View>
        {isPro && isSubscription(entitlement) && (
          <ActionRow
            icon="infinity"
            title="Switch to Lifetime"
            trailingIcon="chevron-right"
            onPress={openPaywall}
          />
        )}
        {/* Always listed: a subscription can outlive Pro (a failed payment) or overlap Lifetime. */}
        <ActionRow
          icon="credit-card-outline"
          title="Manage subscription"
          trailingIcon="open-in-new"
          onPress={manageSubscription}
        />
        <ActionRow
          icon="restore"
          title="Restore purchases"
          isBusy={activeRequest === 'restore'}
          onPress={restorePurchases}
        />
      </RowGroup>
    </LabeledSection>
  );
}
