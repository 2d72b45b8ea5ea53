import type { AccessibilityProps } from 'react-native';

/** VoiceOver's double tap calls `onAccessibilityTap`, and TalkBack's sends the `activate` action. */
export function getPadAccessibilityProps(
  onActivate: () => void,
  onEdit: () => void,
): AccessibilityProps {
  return {
    accessibilityActions: [{ name: 'activate' }, { name: 'longpress', label: 'Edit pad' }],
    onAccessibilityTap: onActivate,
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'activate' ? onActivate() : onEdit(),
  };
}
