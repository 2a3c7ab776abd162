import type { ReactElement } from 'react';
import { AccountScreen } from '@/app/components/accounts/AccountScreen';
import { DisplayNameField } from '@/app/components/accounts/DisplayNameField';
import { EmailField } from '@/app/components/accounts/EmailField';
import { PasswordField, Row, SubmitButton, TextButton } from '@/app/components/ui';
import { useAuthentication } from '@/app/hooks/accounts/useAuthentication';
import { useForm } from '@/app/hooks/ui/useForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { signUpSchema } from '@/app/schemas/accounts';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { signUpUser } = useAuthentication();
  const form = useForm({
    schema: signUpSchema,
    initialValues: { displayName: '', email: '', password: '' },
    errorFields: { email_in_use: 'email' },
    onSubmit: signUpUser,
  });
  return (
    <AccountScreen title="Join " titleAccent="Lugmark" subtitle="An account is free.">
      <DisplayNameField {...form.getInputProps('displayName', 'email')} />
      <EmailField {...form.getInputProps('email', 'password')} />
      <PasswordField label="Password" isNewPassword {...form.getInputProps('password', 'submit')} />
      <SubmitButton form={form} label="Create account" />
      <Row justify="center">
        <TextButton
          label="Privacy and community rules"
          onPress={() => navigation.navigate('About')}
        />
      </Row>
    </AccountScreen>
  );
}
