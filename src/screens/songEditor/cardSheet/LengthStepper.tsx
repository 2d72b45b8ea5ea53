import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Stepper } from '../../../components/Stepper';
import { CARD_BEATS_RANGE } from '../../../types/limits';
import { formatCount } from '../../../utils/text';

interface LengthStepperProps {
  beats: number;
  beatsPerBar: number;
  onChange: (beats: number) => void;
}

export function LengthStepper({ beats, beatsPerBar, onChange }: LengthStepperProps): ReactElement {
  const barCount = beats / beatsPerBar;

  return (
    <Stepper valueName="length" value={beats} range={CARD_BEATS_RANGE} onChange={onChange}>
      <AppText variant="item" aria-live="polite">
        {formatCount(beats, 'beat')}
        {Number.isInteger(barCount) && (
          <AppText variant="control" tone="secondary">
            {` · ${formatCount(barCount, 'bar')}`}
          </AppText>
        )}
      </AppText>
    </Stepper>
  );
}
