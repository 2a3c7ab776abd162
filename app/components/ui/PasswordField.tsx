import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '@/app/styles';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField({
  isNewPassword,
  ...props
}: TextFieldProps & { isNewPassword?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      hint={isNewPassword ? 'At least 8 characters.' : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      trailing={
        <View style={{ marginRight: -spacing.md }}>
          <IconButton
            variant="muted"
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}
