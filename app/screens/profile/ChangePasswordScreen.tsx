import type { ReactElement } from 'react';
import { Notice, PasswordField, showToast, StackScreen, SubmitButton } from '@/app/components/ui';
import { useAuthentication } from '@/app/hooks/accounts/useAuthentication';
import { useDiscardConfirmation } from '@/app/hooks/ui/useDiscardConfirmation';
import { useForm } from '@/app/hooks/ui/useForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { passwordChangeSchema } from '@/app/schemas/accounts';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { changePassword } = useAuthentication();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    errorFields: { wrong_password: 'currentPassword' },
    async onSubmit(body) {
      await changePassword(body);
      showToast('Password changed.');
      navigation.goBack();
    },
  });
  useDiscardConfirmation(form.hasUnsavedEdits);
  return (
    <StackScreen
      title="Change password"
      gap="lg"
      footer={<SubmitButton form={form} label="Save new password" />}
    >
      <PasswordField
        label="Current password"
        {...form.getInputProps('currentPassword', 'newPassword')}
      />
      <PasswordField
        label="New password"
        isNewPassword
        {...form.getInputProps('newPassword', 'submit')}
      />
      <Notice tone="accent" message="Changing your password signs you out on every other phone." />
    </StackScreen>
  );
}
