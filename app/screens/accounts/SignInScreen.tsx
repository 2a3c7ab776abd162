import type { ReactElement } from 'react';
import { AccountScreen } from '@/app/components/accounts/AccountScreen';
import { EmailField } from '@/app/components/accounts/EmailField';
import {
  Button,
  Footnote,
  PasswordField,
  Row,
  SubmitButton,
  TextButton,
} from '@/app/components/ui';
import { useAuthentication } from '@/app/hooks/accounts/useAuthentication';
import { useForm } from '@/app/hooks/ui/useForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { signInSchema } from '@/app/schemas/accounts';
import { spacing } from '@/app/styles';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { signInUser } = useAuthentication();
  const form = useForm({
    schema: signInSchema,
    initialValues: { email: '', password: '' },
    onSubmit: signInUser,
  });
  return (
    <AccountScreen title="Welcome " titleAccent="back" subtitle={route.params.reason} isModal>
      <EmailField {...form.getInputProps('email', 'password')} />
      <PasswordField label="Password" {...form.getInputProps('password', 'submit')} />
      <Row justify="flex-end" style={{ marginVertical: -spacing.md }}>
        <TextButton
          label="Forgot password?"
          onPress={() => navigation.navigate('ResetRequest', { email: form.values.email })}
        />
      </Row>
      <SubmitButton form={form} label="Sign in" />
      <Button
        label="Create a free account"
        variant="outline"
        onPress={() => navigation.navigate('SignUp')}
      />
      <Footnote align="center">Checks and the ledger never need an account.</Footnote>
    </AccountScreen>
  );
}
