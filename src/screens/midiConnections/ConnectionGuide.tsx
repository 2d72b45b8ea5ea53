import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';

import {
  ANDROID_STEPS,
  type ConnectionSteps,
  HOST_SYSTEMS,
  type HostSystem,
  IOS_STEPS,
} from './connectionSteps';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { LabeledSection } from '../../components/LabeledSection';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';

interface StepListProps extends ConnectionSteps {
  icon: IconName;
  title: string;
}

function StepList({ icon, title, limitation, steps }: StepListProps): ReactElement {
  return (
    <View className="bg-surface">
      <RowContent icon={icon} title={title} description={limitation} />
      {steps.map((step, stepIndex) => (
        <View key={step} accessible className="flex-row gap-3 px-3.5 pb-3 tablet:px-5">
          <AppText variant="control" tone="secondary" className="min-w-5 text-center">
            {stepIndex + 1}
          </AppText>
          <AppText className="flex-1">{step}</AppText>
        </View>
      ))}
    </View>
  );
}

export function ConnectionGuide(): ReactElement {
  const [selectedSystem, setSelectedSystem] = useState<HostSystem>('Mac');
  const stepsByHostSystem = Platform.OS === 'ios' ? IOS_STEPS : ANDROID_STEPS;
  const { usb, bluetooth } = stepsByHostSystem[selectedSystem];

  return (
    <LabeledSection label="Connect to a computer">
      <View role="radiogroup" className="flex-row gap-2">
        {HOST_SYSTEMS.map((hostSystem) => (
          <Chip
            key={hostSystem}
            role="radio"
            label={hostSystem}
            isSelected={hostSystem === selectedSystem}
            onPress={() => setSelectedSystem(hostSystem)}
          />
        ))}
      </View>
      <RowGroup>
        <StepList icon="usb" title="With a cable" {...usb} />
        <StepList icon="bluetooth" title="Over Bluetooth" {...bluetooth} />
      </RowGroup>
    </LabeledSection>
  );
}
