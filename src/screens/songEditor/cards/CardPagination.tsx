import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CardPage } from './useCardPage';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';

export function CardPagination({ page }: { page: CardPage }): ReactElement {
  const { pageIndex, pageCount, setPageIndex } = page;
  const isFirstPage = pageIndex === 0;
  const isLastPage = pageIndex === pageCount - 1;

  return (
    <View className="flex-row items-center border-t border-border px-1">
      <IconButton
        icon="page-first"
        variant="plain"
        accessibilityLabel="First page"
        isDisabled={isFirstPage}
        onPress={() => setPageIndex(0)}
      />
      <IconButton
        icon="chevron-left"
        variant="plain"
        accessibilityLabel="Previous page"
        isDisabled={isFirstPage}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
      <AppText variant="caption" tone="secondary" className="flex-1 text-center">
        {`Page ${pageIndex + 1} of ${pageCount}`}
      </AppText>
      <IconButton
        icon="chevron-right"
        variant="plain"
        accessibilityLabel="Next page"
        isDisabled={isLastPage}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
      <IconButton
        icon="page-last"
        variant="plain"
        accessibilityLabel="Last page"
        isDisabled={isLastPage}
        onPress={() => setPageIndex(pageCount - 1)}
      />
    </View>
  );
}
