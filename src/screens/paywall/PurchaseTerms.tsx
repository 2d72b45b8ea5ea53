import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SectionLabel } from '../../components/SectionLabel';
import { LAPSE_TERMS, RENEWAL_TERMS } from '../legalDocument/termsOfUse';

export function PurchaseTerms(): ReactElement {
  return (
    <View className="gap-2">
      <SectionLabel label="Good to know" />
      <AppText variant="caption" tone="secondary">
        {LAPSE_TERMS}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {RENEWAL_TERMS}
      </AppText>
    </View>
  );
}
