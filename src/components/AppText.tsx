import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'text-[44px] font-extrabold tracking-[-1px] tablet:text-[56px]',
  title: 'text-[28px] font-extrabold tracking-[-0.5px] tablet:text-[34px]',
  heading: 'text-[20px] font-extrabold tablet:text-[24px]',
  item: 'text-[17px] font-extrabold tablet:text-[20px]',
  control: 'text-[14px] font-bold tablet:text-[16px]',
  body: 'text-[14px] tablet:text-[16px]',
  caption: 'text-[12px] tablet:text-[14px]',
  label: 'text-[11px] font-extrabold uppercase tracking-[1.5px] tablet:text-[12px]',
};

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  onAccent: 'text-onAccent',
  success: 'text-success',
  danger: 'text-danger',
};

type TextVariant = keyof typeof VARIANT_CLASSES;
export type Tone = keyof typeof TONE_CLASSES;

/** Large type scales less than body text, as the system's own text styles do. */
const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  item: 1.75,
  control: 2,
  body: 2,
  caption: 2,
  label: 2,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      className={`min-w-0 ${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
    />
  );
}
