import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { LabeledSection } from '../../components/LabeledSection';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../hooks/useServices';
import type { LegalDocumentId } from '../../types/routes';
import { LEGAL_DOCUMENTS } from '../legalDocument/legalDocuments';

const DOCUMENT_ROWS: readonly { documentId: LegalDocumentId; icon: IconName }[] = [
  { documentId: 'privacy', icon: 'shield-check-outline' },
  { documentId: 'terms', icon: 'file-document-outline' },
  { documentId: 'notices', icon: 'license' },
];

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  const { device } = useServices();

  return (
    <LabeledSection label="About">
      <RowGroup>
        <ActionRow
          icon="play-circle-outline"
          title="Replay tour"
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('Tour')}
        />
        {DOCUMENT_ROWS.map(({ documentId, icon }) => (
          <ActionRow
            key={documentId}
            icon={icon}
            title={LEGAL_DOCUMENTS[documentId].title}
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate('LegalDocument', { documentId })}
          />
        ))}
        <RowContent icon="information-outline" title="Version">
          <AppText tone="secondary">{device.appVersion}</AppText>
        </RowContent>
      </RowGroup>
    </LabeledSection>
  );
}
