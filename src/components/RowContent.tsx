import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Trailing content. */
  children?: ReactNode;
}

/** The layout of one row in a `RowGroup`. On its own, a row that is not tappable. */
export function RowContent({
  title,
  description,
  icon,
  isDestructive = false,
  children,
}: RowContentProps): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 bg-surface px-3.5 py-2.5 tablet:min-h-16 tablet:px-5">
      {icon && <Icon name={icon} tone={isDestructive ? 'danger' : 'secondary'} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="control" tone={isDestructive ? 'danger' : 'primary'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
