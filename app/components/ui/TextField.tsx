import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fonts, textVariants, useColors } from '@/app/styles';
import { countCharacters, formatNumber } from '@/app/utils/text';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  ref?: Ref<TextInput>;
  /** Shows a counter. Longer text is kept, so a long paste is never truncated. */
  characterLimit?: number;
  isMonospace?: boolean;
  trailing?: ReactNode;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const count = countCharacters(text.trim());
  return (
    <Text variant="caption" color={count > limit ? 'danger' : 'textMuted'}>
      {formatNumber(count)} / {formatNumber(limit)}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  characterLimit,
  isMonospace,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', multiline } = inputProps;
  const fontFamily = isMonospace && value !== '' ? fonts.mono : fonts.regular;
  const counter = characterLimit !== undefined && (
    <CharacterCounter text={value} limit={characterLimit} />
  );
  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      counter={counter}
    >
      <FieldBox icon={icon} error={error} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accentText}
          maxFontSizeMultiplier={1.6}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            multiline && styles.multiline,
            { color: colors.text, fontFamily },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The border of the box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    paddingHorizontal: 0,
    fontSize: textVariants.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, maxHeight: 200, textAlignVertical: 'top' },
});
