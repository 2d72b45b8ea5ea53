import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export interface ToastContent {
  kind: 'success' | 'info' | 'error';
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function getToastLabel({ title, detail }: ToastContent): string {
  return detail ? `${title}. ${detail}` : title;
}

export function showToast(content: ToastContent): void {
  const { kind, detail, action } = content;
  const hasAdvice = kind !== 'success' && detail !== undefined;
  Toast.show({
    type: 'themed',
    props: content,
    visibilityTime: hasAdvice || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(getToastLabel(content));
}
