import type { ReactElement } from 'react';
import { AccountScreen } from '@/app/components/accounts/AccountScreen';
import { EmailField } from '@/app/components/accounts/EmailField';
import { SubmitButton } from '@/app/components/ui';
import { useAuthentication } from '@/app/hooks/accounts/useAuthentication';
import { useForm } from '@/app/hooks/ui/useForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { resetRequestSchema } from '@/app/schemas/accounts';

export function ResetRequestScreen({
  navigation,
  route,
}: ScreenProps<'ResetRequest'>): ReactElement {
  const { requestPasswordReset } = useAuthentication();
  const form = useForm({
    schema: resetRequestSchema,
    initialValues: route.params,
    async onSubmit({ email }) {
      await requestPasswordReset(email);
      navigation.navigate('ResetConfirmation', { email });
    },
  });
  return (
    <AccountScreen
      title="Reset your "
      titleAccent="password"
      subtitle="We’ll e-mail you an 8-digit code."
    >
      <EmailField {...form.getInputProps('email', 'submit')} />
      <SubmitButton form={form} label="Send code" />
    </AccountScreen>
  );
}
