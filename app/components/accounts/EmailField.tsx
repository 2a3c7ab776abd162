import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/app/components/ui';

export function EmailField(props: Partial<TextFieldProps>): ReactElement {
  return (
    <TextField
      label="E-mail"
      icon="mail-outline"
      placeholder="you@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}
