import type { LegalSection } from './legalSection';
import { PRIVACY_STATEMENT } from './privacyStatement';
import { TERMS_OF_USE } from './termsOfUse';
import thirdPartyNotices from '../../seed/thirdPartyNotices.json';
import type { LegalDocumentId } from '../../types/routes';

export const LEGAL_DOCUMENTS: Record<LegalDocumentId, { title: string; sections: LegalSection[] }> =
  {
    privacy: { title: 'Privacy statement', sections: PRIVACY_STATEMENT },
    terms: { title: 'Terms of use', sections: TERMS_OF_USE },
    notices: { title: 'Third-party notices', sections: thirdPartyNotices },
  };
