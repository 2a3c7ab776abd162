import type { ReactElement } from 'react';
import { DisplayNameField } from '@/app/components/accounts/DisplayNameField';
import { Sheet, SubmitButton } from '@/app/components/ui';
import { useDisplayNameUpdate } from '@/app/hooks/accounts/useAccount';
import { useForm } from '@/app/hooks/ui/useForm';
import { displayNameSchema } from '@/app/schemas/accounts';

export function DisplayNameSheet({
  displayName,
  onClose,
}: {
  displayName: string;
  onClose: () => void;
}): ReactElement {
  const updateDisplayName = useDisplayNameUpdate();
  const form = useForm({
    schema: displayNameSchema,
    initialValues: { displayName },
    onSubmit: (values) => updateDisplayName(values.displayName).then(onClose),
  });
  return (
    <Sheet
      title="Your name"
      onDismiss={onClose}
      actions={<SubmitButton form={form} label="Save" />}
    >
      <DisplayNameField {...form.getInputProps('displayName', 'submit')} />
    </Sheet>
  );
}
