import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A bordered card of rows. The rows are opaque, so the 1 pt gaps between them are separators. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="gap-px overflow-hidden rounded-card border border-border bg-border">
      {children}
    </View>
  );
}
