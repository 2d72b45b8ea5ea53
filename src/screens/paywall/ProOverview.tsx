import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ExampleCards } from './ExampleCards';
import { getHeadline, listBenefits, type ProBenefit } from './proBenefits';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useChordTint } from '../../hooks/useChordTint';
import type { ProFeature } from '../../types/entitlement';

const EXAMPLES_MIN_WINDOW_HEIGHT_PT = 720;

function BenefitRow({ benefit }: { benefit: ProBenefit }): ReactElement {
  const { graphicColor, ...tintStyle } = useChordTint(benefit.color);

  return (
    <View accessible className="flex-row items-center gap-3 tablet:gap-4">
      <View
        className="h-9 w-9 items-center justify-center rounded-control border tablet:h-12 tablet:w-12"
        style={tintStyle}
      >
        <Icon name={benefit.icon} color={graphicColor} />
      </View>
      <View className="flex-1">
        <AppText variant="control">{benefit.title}</AppText>
        <AppText variant="caption" tone="secondary">
          {benefit.description}
        </AppText>
      </View>
    </View>
  );
}

interface ProOverviewProps {
  feature: ProFeature | undefined;
  isSubscriber: boolean;
}

export function ProOverview({ feature, isSubscriber }: ProOverviewProps): ReactElement {
  const hasExamples = useWindowDimensions().height >= EXAMPLES_MIN_WINDOW_HEIGHT_PT;

  return (
    <View className="gap-4 tablet:gap-7">
      {hasExamples && <ExampleCards />}
      <View className="gap-1">
        <AppText role="heading" variant="title">
          {isSubscriber ? 'Keep Pro for good' : getHeadline(feature)}
        </AppText>
        <AppText tone="secondary">
          One purchase covers every device on your store account, and future updates.
        </AppText>
      </View>
      <View className="gap-2.5 tablet:gap-4">
        {listBenefits(feature).map((benefit) => (
          <BenefitRow key={benefit.title} benefit={benefit} />
        ))}
      </View>
    </View>
  );
}
