import type { ReactElement } from 'react';
import { PasswordField, Sheet, SubmitButton } from '@/app/components/ui';
import { useAuthentication } from '@/app/hooks/accounts/useAuthentication';
import { useForm } from '@/app/hooks/ui/useForm';
import { reauthenticationSchema } from '@/app/schemas/accounts';

export function PasswordSheet({
  onClose,
}: {
  onClose: (isAuthenticated?: true) => void;
}): ReactElement {
  const { reauthenticateUser } = useAuthentication();
  const form = useForm({
    schema: reauthenticationSchema,
    initialValues: { password: '' },
    errorFields: { wrong_password: 'password' },
    async onSubmit(body) {
      await reauthenticateUser(body);
      onClose(true);
    },
  });
  return (
    <Sheet
      title="Confirm it’s you"
      message="We ask for your password in case someone else has your phone."
      onDismiss={onClose}
      actions={<SubmitButton form={form} label="Continue" />}
    >
      <PasswordField label="Password" {...form.getInputProps('password', 'submit')} />
    </Sheet>
  );
}
