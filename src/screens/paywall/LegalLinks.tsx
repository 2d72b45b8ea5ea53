import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { LegalDocumentId } from '../../types/routes';
import { LEGAL_DOCUMENTS } from '../legalDocument/legalDocuments';

const DOCUMENT_IDS: readonly LegalDocumentId[] = ['terms', 'privacy'];

export function LegalLinks(): ReactElement {
  const navigation = useNavigation();

  return (
    <View className="flex-row flex-wrap justify-center">
      {DOCUMENT_IDS.map((documentId) => (
        <Touchable
          key={documentId}
          accessibilityLabel={LEGAL_DOCUMENTS[documentId].title}
          onPress={() => navigation.navigate('LegalDocument', { documentId })}
          className="min-h-11 justify-center px-3"
        >
          <AppText variant="caption" className="font-bold underline">
            {LEGAL_DOCUMENTS[documentId].title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
