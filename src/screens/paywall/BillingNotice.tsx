import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '../../components/Notice';
import type { BillingMessage } from '../../services/billing/billingMessages';

export function BillingNotice({ kind, title, detail }: BillingMessage): ReactElement {
  const text = detail ? `${title}. ${detail}` : title;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return <Notice message={text} isError={kind === 'error'} />;
}
