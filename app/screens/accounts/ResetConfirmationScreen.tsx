import type { ReactElement } from 'react';
import { AccountScreen } from '@/app/components/accounts/AccountScreen';
import {
  Footnote,
  PasswordField,
  Row,
  showErrorToast,
  showToast,
  SubmitButton,
  TextButton,
  TextField,
} from '@/app/components/ui';
import { useAuthentication } from '@/app/hooks/accounts/useAuthentication';
import { useForm } from '@/app/hooks/ui/useForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { resetConfirmationSchema } from '@/app/schemas/accounts';

export function ResetConfirmationScreen({ route }: ScreenProps<'ResetConfirmation'>): ReactElement {
  const { email } = route.params;
  const { requestPasswordReset, resetPassword } = useAuthentication();
  const form = useForm({
    schema: resetConfirmationSchema,
    initialValues: { code: '', password: '' },
    errorFields: { invalid_reset_code: 'code' },
    async onSubmit(values) {
      await resetPassword({ email, ...values });
      showToast('Password changed. You’re signed in.');
    },
  });

  function resendCode(): void {
    requestPasswordReset(email).then(() => showToast('A new code is on its way.'), showErrorToast);
  }

  return (
    <AccountScreen
      title="Check your "
      titleAccent="inbox"
      subtitle={`If ${email} has an account, we’ve sent it a code.`}
    >
      <TextField
        label="Code"
        icon="key-outline"
        hint="It works for 15 minutes."
        isMonospace
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getInputProps('code', 'password')}
      />
      <PasswordField
        label="New password"
        isNewPassword
        {...form.getInputProps('password', 'submit')}
      />
      <SubmitButton form={form} label="Set new password" />
      <Footnote align="center">This signs you out on every other phone.</Footnote>
      <Row justify="center">
        <TextButton label="Send a new code" onPress={resendCode} />
      </Row>
    </AccountScreen>
  );
}
