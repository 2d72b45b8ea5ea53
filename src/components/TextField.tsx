import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  errorMessage: string | null;
}

export function TextField({
  label,
  errorMessage,
  className = '',
  ...inputProps
}: TextFieldProps): ReactElement {
  const borderClassName =
    errorMessage === null
      ? 'border-border focus:border-secondary'
      : 'border-danger focus:border-danger';

  return (
    <View className="gap-1.5">
      <AppText aria-hidden variant="label" tone="secondary">
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        className={`min-h-12 rounded-control border bg-control px-3.5 py-2.5 text-[16px] tablet:text-[18px] ${borderClassName} ${className}`}
        {...inputProps}
      />
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </View>
  );
}
