import type { ReactElement } from 'react';
import { Sheet, SubmitButton, TextField } from '@/app/components/ui';
import { useForm } from '@/app/hooks/ui/useForm';
import { useReportTheft } from '@/app/hooks/watches/useWatchMutations';
import { theftReportSchema } from '@/app/schemas/watches';
import { toCalendarDate } from '@/app/utils/dates';
import { DateField } from './DateField';

export function ReportStolenSheet({
  watchId,
  onClose,
}: {
  watchId: string;
  onClose: (isReported?: true) => void;
}): ReactElement {
  const reportTheft = useReportTheft(watchId);
  const form = useForm({
    schema: theftReportSchema,
    initialValues: { stolenOn: toCalendarDate(new Date()), region: '', policeRef: '' },
    onSubmit: (body) => reportTheft(body).then(() => onClose(true)),
  });
  return (
    <Sheet
      title="Report this watch stolen?"
      message="It goes on the public ledger at once, and other members are alerted. Your name is never shown."
      onDismiss={onClose}
      actions={
        <SubmitButton
          form={form}
          label="Report stolen"
          variant="danger"
          errorTitle="Your report isn’t confirmed. Send it again."
        />
      }
    >
      <DateField
        label="Date of theft"
        value={form.values.stolenOn}
        error={form.getError('stolenOn')}
        onChange={(date) => form.setValue('stolenOn', date)}
      />
      <TextField
        label="Region"
        icon="location-outline"
        placeholder="City, country"
        hint="Public. Give a city or area, not an address."
        autoCapitalize="words"
        {...form.getInputProps('region', 'policeRef')}
      />
      <TextField
        label="Police reference (optional)"
        placeholder="You can add this later"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        {...form.getInputProps('policeRef')}
      />
    </Sheet>
  );
}
