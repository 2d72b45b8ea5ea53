import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LegalLinks } from './paywall/LegalLinks';
import { PaywallLayout } from './paywall/PaywallLayout';
import { PlanPicker } from './paywall/PlanPicker';
import { ProOverview } from './paywall/ProOverview';
import { PurchaseTerms } from './paywall/PurchaseTerms';
import { usePaywallCompletion } from './paywall/usePaywallCompletion';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { useBillingActions } from '../hooks/useBillingActions';
import type { BillingMessage } from '../services/billing/billingMessages';
import type { PlanId } from '../types/entitlement';
import type { RootStackParamList } from '../types/routes';

type PaywallScreenProps = NativeStackScreenProps<RootStackParamList, 'Paywall'>;

export function PaywallScreen({ navigation, route }: PaywallScreenProps): ReactElement {
  const [failureMessage, setFailureMessage] = useState<BillingMessage | null>(null);
  const { activeRequest, buyPlan, restorePurchases, manageSubscription } = useBillingActions();
  const { isSubscriber, hasUpgradedToLifetime } = usePaywallCompletion();

  function handleBuy(planId: PlanId): void {
    setFailureMessage(null);
    void buyPlan(planId, setFailureMessage);
  }

  return (
    <Screen>
      <View className="flex-row items-center gap-3 px-4 py-2 tablet:py-4">
        <IconButton icon="close" accessibilityLabel="Close" onPress={navigation.goBack} />
        <AppText role="heading" variant="item" className="flex-1">
          Chordlark Pro
        </AppText>
        <Button label="Restore" isBusy={activeRequest === 'restore'} onPress={restorePurchases} />
      </View>
      <PaywallLayout
        overview={<ProOverview feature={route.params.feature} isSubscriber={isSubscriber} />}
        plans={
          <View>
            <PlanPicker
              isSubscriber={isSubscriber}
              isBuying={activeRequest === 'buy'}
              failureMessage={failureMessage}
              onBuy={handleBuy}
            />
            <LegalLinks />
          </View>
        }
        terms={<PurchaseTerms />}
      />
      {hasUpgradedToLifetime && (
        <ConfirmDialog
          title="Now cancel your subscription"
          message="Lifetime is yours. The store keeps charging for your subscription until you cancel it."
          confirmLabel="Manage subscription"
          cancelLabel="Done"
          onConfirm={manageSubscription}
          onCancel={navigation.goBack}
        />
      )}
    </Screen>
  );
}
