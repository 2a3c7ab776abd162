import type { ReactElement } from 'react';
import { TextButton, TextField, type TextFieldProps } from '@/app/components/ui';
import { useOverlay } from '@/app/providers/OverlayProvider';
import { SerialLocationSheet } from './SerialLocationSheet';

/** Keyboard settings for serials and codes, which autocorrect would change. */
export const IDENTIFIER_INPUT_PROPS = {
  isMonospace: true,
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
} as const;

/** With `brand`, which may be empty, the field offers the "Where is it?" help. */
export function SerialField({
  brand,
  ...props
}: Partial<TextFieldProps> & { brand?: string }): ReactElement {
  const showOverlay = useOverlay();
  const helpButton = brand !== undefined && (
    <TextButton
      label="Where is it?"
      onPress={() =>
        showOverlay((closeOverlay) => (
          <SerialLocationSheet brand={brand} onDismiss={closeOverlay} />
        ))
      }
    />
  );
  return (
    <TextField
      label="Serial number"
      placeholder="Serial number"
      icon="barcode-outline"
      trailing={helpButton}
      {...IDENTIFIER_INPUT_PROPS}
      {...props}
    />
  );
}
