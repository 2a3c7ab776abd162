import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fonts, textVariants, useColors, type ColorName } from '@/app/styles';

const MAX_FONT_SCALE = 2;
/** Titles are large already, so they scale less than body text. */
const MAX_SCALED_FONT_SIZE = 40;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  font?: keyof typeof fonts;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  font,
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[
        styles.text,
        variantStyle,
        font && { fontFamily: fonts[font] },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' } });
