import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';

export interface AppTextInputProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * An unframed, themed input. Inside an overlay, `value` arrives one commit after the keystroke,
 * which would make the native input revert its text. A local copy prevents that.
 */
export function AppTextInput({
  value,
  onChangeText,
  className = '',
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <TextInput
      value={text}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      className={`text-primary ${className}`}
      {...inputProps}
    />
  );
}
