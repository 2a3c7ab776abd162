import type { ReactElement } from 'react';
import type { Watch } from '@/app/api/schema';
import { Sheet, SubmitButton, TextField } from '@/app/components/ui';
import { useForm } from '@/app/hooks/ui/useForm';
import { useSavePoliceRef } from '@/app/hooks/watches/useWatchMutations';
import { policeRefSchema } from '@/app/schemas/watches';

export function PoliceRefSheet({
  watch,
  onClose,
}: {
  watch: Watch;
  onClose: () => void;
}): ReactElement {
  const savePoliceRef = useSavePoliceRef(watch.id);
  const form = useForm({
    schema: policeRefSchema,
    initialValues: { policeRef: watch.theftReport?.policeRef ?? '' },
    onSubmit: (body) => savePoliceRef(body).then(() => onClose()),
  });
  return (
    <Sheet
      title="Your police report"
      message="The reference stays private. It goes on your PDF for the police and your insurer."
      onDismiss={onClose}
      actions={<SubmitButton form={form} label="Save" />}
    >
      <TextField
        label="Police reference"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getInputProps('policeRef', 'submit')}
      />
    </Sheet>
  );
}
