import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText, type Tone } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { getToastLabel, type ToastContent } from '../services/toast';

const TOAST_ICONS: Record<ToastContent['kind'], { name: IconName; tone: Tone }> = {
  success: { name: 'check-circle', tone: 'success' },
  info: { name: 'information', tone: 'secondary' },
  error: { name: 'alert-circle', tone: 'danger' },
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;
/** Keeps a toast off the header's Back, Undo and Export buttons. */
const HEADER_CLEARANCE = 64;

function ThemedToast({ props, isVisible, hide }: ToastConfigParams<ToastContent>): ReactElement {
  const { kind, title, detail, action } = props;

  function handleActionPress(): void {
    hide();
    action?.onPress();
  }

  return (
    <View
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'auto' : 'none'}
      className="w-[92%] max-w-[520px] flex-row items-center rounded-card border border-secondary/40 bg-control pr-2"
    >
      <Pressable
        role="alert"
        aria-label={getToastLabel(props)}
        accessibilityHint="Dismisses this message"
        onPress={() => hide()}
        className="min-h-[60px] flex-1 flex-row items-center gap-3 py-2 pl-3.5 pr-2 active:opacity-60"
      >
        <Icon {...TOAST_ICONS[kind]} size={22} />
        <View className="flex-1">
          <AppText variant="control">{title}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" tone="secondary">
              {detail}
            </AppText>
          )}
        </View>
        {!action && <Icon name="close" size={18} tone="secondary" />}
      </Pressable>
      {action && <Button label={action.label} variant="primary" onPress={handleActionPress} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  themed: (params) => <ThemedToast {...params} />,
  // The library mounts its `success` toast off screen until the first message.
  success: () => null,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={insets.top + HEADER_CLEARANCE}
    />
  );
}
