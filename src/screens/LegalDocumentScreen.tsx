import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LEGAL_DOCUMENTS } from './legalDocument/legalDocuments';
import type { LegalSection } from './legalDocument/legalSection';
import { AppText } from '../components/AppText';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import type { RootStackParamList } from '../types/routes';

function renderSection({ item: section }: ListRenderItemInfo<LegalSection>): ReactElement {
  return (
    <View className="w-full max-w-[700px] gap-2 self-center px-4 py-3 tablet:py-4">
      <AppText role="heading" variant="item">
        {section.heading}
      </AppText>
      {section.paragraphs.map((paragraph, index) => (
        <AppText key={index} tone="secondary" className="leading-[21px] tablet:leading-[25px]">
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}

export function LegalDocumentScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'LegalDocument'>): ReactElement {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.documentId];

  return (
    <Screen>
      <StackHeader title={title} />
      <FlashList data={sections} renderItem={renderSection} />
    </Screen>
  );
}
