import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { CONTROL_STYLES } from './controlStyles';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  icon?: IconName;
  isError?: boolean;
  /** A trailing action. */
  children?: ReactNode;
}

export function Notice({
  message,
  isError = false,
  icon = isError ? 'alert-circle-outline' : 'information-outline',
  children,
}: NoticeProps): ReactElement {
  const { className } = CONTROL_STYLES[isError ? 'danger' : 'secondary'];

  return (
    <View className={`flex-row items-center gap-2.5 rounded-control border px-3 py-2 ${className}`}>
      <Icon name={icon} size={18} tone={isError ? 'danger' : 'secondary'} />
      <AppText role={isError ? 'alert' : undefined} variant="caption" className="flex-1 py-1">
        {message}
      </AppText>
      {children}
    </View>
  );
}
