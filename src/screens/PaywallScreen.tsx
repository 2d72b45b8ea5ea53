import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PlanPicker } from './paywall/PlanPicker';
import { usePaywallCompletion } from './paywall/usePaywallCompletion';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { useBillingActions } from '../hooks/useBillingActions';
import type { BillingMessage } from '../services/billing/billingMessages';
import type { RootStackParamList } from '../types/routes';

export function PaywallScreen({
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Paywall'>): ReactElement {
  const [message, setMessage] = useState<BillingMessage | null>(null);
  const { activeRequest, buyPlan, restorePurchases } = useBillingActions(setMessage);
  const { isSubscriber } = usePaywallCompletion();

  return (
    <Screen>
      <View className="flex-row items-center gap-3 px-4 py-2">
        <IconButton icon="close" accessibilityLabel="Close" onPress={navigation.goBack} />
        <AppText role="heading" variant="item" className="flex-1">
          Chordlark Pro
        </AppText>
        <Button label="Restore" isBusy={activeRequest === 'restore'} onPress={restorePurchases} />
      </View>
      <View className="p-4">
        <PlanPicker
          isSubscriber={isSubscriber}
          isStacked={false}
          isBuying={activeRequest === 'buy'}
          message={message}
          onBuy={buyPlan}
        />
      </View>
    </Screen>
  );
}
