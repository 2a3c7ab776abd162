import type { ReactElement } from 'react';
import type { Decision } from '@/app/api/moderation';
import { Chip, ChipGroup, Sheet, SubmitButton, TextField } from '@/app/components/ui';
import { DECISION_WORDING } from '@/app/content/decisions';
import { useForm } from '@/app/hooks/ui/useForm';
import { decisionSchema } from '@/app/schemas/community';
import { MAX_LENGTHS } from '@/app/schemas/text';

interface DecisionSheetProps {
  decision: Decision;
  onSubmit: (reason: string) => Promise<void>;
  onDismiss: () => void;
}

export function DecisionSheet({ decision, onSubmit, onDismiss }: DecisionSheetProps): ReactElement {
  const { title, consequence, confirmLabel, commonReasons } = DECISION_WORDING[decision];
  const form = useForm({
    schema: decisionSchema,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => onSubmit(reason),
  });
  return (
    <Sheet
      title={title}
      message={consequence}
      onDismiss={onDismiss}
      actions={
        <SubmitButton
          form={form}
          label={confirmLabel}
          variant={decision === 'dismissReports' ? 'primary' : 'danger'}
        />
      }
    >
      <TextField
        label="Reason"
        placeholder="Write one, or tap a common reason"
        multiline
        characterLimit={MAX_LENGTHS.reason}
        {...form.getInputProps('reason')}
      />
      <ChipGroup>
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('reason', `${form.values.reason} ${reason}`.trim())}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
