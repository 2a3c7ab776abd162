import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/app/components/ui';

export function DisplayNameField(props: Partial<TextFieldProps>): ReactElement {
  return (
    <TextField
      label="Display name"
      icon="person-outline"
      hint="Shown on your forum posts, never on your watches."
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="nickname"
      {...props}
    />
  );
}
