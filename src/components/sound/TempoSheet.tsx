import { type ReactElement, useState } from 'react';

import { TapTempoButton } from './TapTempoButton';
import { TEMPO_RANGE } from '../../types/limits';
import { getIntegerError, parseInteger } from '../../utils/validation';
import { AppTextInput } from '../AppTextInput';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';

interface TempoSheetProps {
  tempo: number;
  hint?: string;
  onChange: (tempo: number) => void;
  onClose: () => void;
}

/** The stepper and taps apply at once. A typed tempo applies on closing, so "400" never sets 40. */
export function TempoSheet({ tempo, hint, onChange, onClose }: TempoSheetProps): ReactElement {
  const [text, setText] = useState(String(tempo));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const typedTempo = parseInteger(text, TEMPO_RANGE);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  function changeTempo(nextTempo: number): void {
    changeText(String(nextTempo));
    onChange(nextTempo);
  }

  function closeSheet(): void {
    if (typedTempo !== null && typedTempo !== tempo) onChange(typedTempo);
    onClose();
  }

  function submitText(): void {
    if (typedTempo === null) setErrorMessage(getIntegerError(text, TEMPO_RANGE));
    else closeSheet();
  }

  return (
    <Sheet
      title="Tempo"
      subtitle="Beats per minute"
      onClose={closeSheet}
      footer={<Button label="Done" variant="primary" onPress={submitText} />}
    >
      <Stepper
        valueName="tempo"
        value={typedTempo ?? tempo}
        range={TEMPO_RANGE}
        onChange={changeTempo}
      >
        <AppTextInput
          aria-label="Beats per minute"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.3}
          className="min-h-[72px] w-full rounded-card border border-border bg-control text-center text-[40px] font-extrabold"
        />
      </Stepper>
      {errorMessage !== null && <FieldError message={errorMessage} />}
      {hint !== undefined && <Notice message={hint} />}
      <TapTempoButton onChange={changeTempo} />
    </Sheet>
  );
}
