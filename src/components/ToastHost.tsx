import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText, type Tone } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { ToastContent } from '../services/toast';

const TOAST_ICONS: Record<ToastContent['kind'], { name: IconName; tone: Tone }> = {
  success: { name: 'check-circle', tone: 'success' },
  info: { name: 'information', tone: 'secondary' },
  error: { name: 'alert-circle', tone: 'danger' },
};

function ThemedToast({ props, isVisible, hide }: ToastConfigParams<ToastContent>): ReactElement {
  const { kind, title, detail, action } = props;

  function handleActionPress(): void {
    hide();
    action?.onPress();
  }

  return (
    <View
      aria-hidden={!isVisible}
      className="min-h-14 w-[92%] max-w-[520px] flex-row items-center gap-3 rounded-card border border-secondary/40 bg-control py-2 pl-3.5 pr-2"
    >
      <Icon {...TOAST_ICONS[kind]} size={22} />
      <View accessible role="alert" className="flex-1">
        <AppText variant="control">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone="secondary">
            {detail}
          </AppText>
        )}
      </View>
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
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
