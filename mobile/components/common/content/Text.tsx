import { colors, type ColorName } from '@theme/tokens';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

// Figures and the header's title grow by half at most: doubled, they would break within a number or a word.
const variants = {
  figure: {
    size: 'text-[2rem] leading-[2.625rem] web:text-[length:min(2rem,48px)] web:leading-[1.3125]',
    bold: true,
  },
  header: {
    size: 'text-[1.0625rem] leading-[1.625rem] web:text-[length:min(1.0625rem,25.5px)] web:leading-[1.5]',
    bold: true,
  },
  title: { size: 'text-[1.375rem] leading-[2rem]', bold: true },
  heading: { size: 'text-[1.0625rem] leading-[1.625rem]', bold: true },
  body: { size: 'text-[0.9375rem] leading-[1.5rem]', bold: false },
  small: { size: 'text-[0.8125rem] leading-[1.25rem]', bold: false },
  caption: { size: 'text-[0.75rem] leading-[1.125rem]', bold: false },
  tab: { size: 'text-[10px] leading-[16px]', bold: false },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: ColorName;
  bold?: boolean;
}

/** Size, colour and weight are props; `className` is for layout. */
export function Text({
  variant = 'body',
  tone = 'body',
  bold = variants[variant].bold,
  className = '',
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'figure' || variant === 'header' ? 1.5 : 2}
      className={`${variants[variant].size} ${bold ? 'font-bold' : 'font-regular'} ${className}`}
      style={[{ color: colors[tone] }, style]}
      {...rest}
    />
  );
}
