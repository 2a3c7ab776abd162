import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { fonts, radius, spacing, textVariants, useColors } from '@/app/styles';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const MAX_SEARCH_LENGTH = 100;
const DEBOUNCE_DELAY_MS = 200;
const SEARCH_COLORS = {
  header: {
    background: 'headerControlBackground',
    foreground: 'headerText',
    muted: 'headerTextMuted',
  },
  sheet: { background: 'background', foreground: 'text', muted: 'textMuted' },
} as const;

interface SearchFieldProps {
  placeholder: string;
  placement: keyof typeof SEARCH_COLORS;
  /** Receives trimmed text. Clearing the field searches with either trigger. */
  onSearch: (text: string) => void;
  trigger?: 'typing' | 'submit';
}

/** Keeps the typed text in its own state, so a keystroke does not re-render the list below. */
export function SearchField({
  placeholder,
  placement,
  onSearch,
  trigger = 'typing',
}: SearchFieldProps): ReactElement {
  const colors = useColors();
  const { background, foreground, muted } = SEARCH_COLORS[placement];
  const [text, setText] = useState('');
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    if (trigger === 'submit' && text !== '') return;
    const timer = setTimeout(() => reportSearch(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, trigger]);

  return (
    <Row style={[styles.field, { backgroundColor: colors[background] }]}>
      <Icon name="search" color={muted} />
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors[muted]}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onSearch(text.trim())}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={1.4}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors[foreground] }]}
      />
      {text !== '' && (
        <Touchable aria-label="Clear search" onPress={() => setText('')} style={styles.clearButton}>
          <Icon name="close-circle" color={muted} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.lg, paddingRight: spacing.xs, borderRadius: radius.round },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: fonts.regular,
    fontSize: textVariants.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { alignItems: 'center' },
});
