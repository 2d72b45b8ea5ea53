import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/SectionLabel';
import { LAPSE_TERMS, RENEWAL_TERMS } from '../legalDocument/termsOfUse';

export function PurchaseTerms(): ReactElement {
  const navigation = useNavigation();

  return (
    <View className="gap-2 pb-2">
      <SectionLabel label="Good to know" />
      <AppText variant="caption" tone="secondary">
        {LAPSE_TERMS}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {RENEWAL_TERMS}
      </AppText>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button
          label="Terms of use"
          className="grow"
          onPress={() => navigation.navigate('LegalDocument', { documentId: 'terms' })}
        />
        <Button
          label="Privacy statement"
          className="grow"
          onPress={() => navigation.navigate('LegalDocument', { documentId: 'privacy' })}
        />
      </View>
    </View>
  );
}
