import type { ReactElement } from 'react';
import {
  Column,
  FieldFrame,
  OptionRow,
  SegmentedControl,
  Sheet,
  showToast,
  SubmitButton,
  TextField,
} from '@/app/components/ui';
import { REASON_LABELS, REPORT_REASONS } from '@/app/content/community';
import type { Account } from '@/app/hooks/community/useBlocks';
import type { PostReference } from '@/app/hooks/community/usePostDeletion';
import { useSendReport } from '@/app/hooks/community/useSendReport';
import { useForm } from '@/app/hooks/ui/useForm';
import { reportSchema } from '@/app/schemas/community';

interface ReportSheetProps {
  author: Account;
  post?: PostReference;
  onClose: () => void;
}

export function ReportSheet({ author, post, onClose }: ReportSheetProps): ReactElement {
  const sendReport = useSendReport();
  const form = useForm({
    schema: reportSchema,
    initialValues: { subject: 'post', reason: '', note: '' },
    async onSubmit({ subject, reason, note }) {
      const target =
        post && subject === 'post' ? post : ({ type: 'account', id: author.id } as const);
      await sendReport({ targetType: target.type, targetId: target.id, reason, note });
      showToast('Thank you. A moderator will take a look.');
      onClose();
    },
  });
  return (
    <Sheet
      title="Send a report"
      message={`${author.displayName} won’t see who reported it.`}
      onDismiss={onClose}
      actions={<SubmitButton form={form} label="Send report" />}
    >
      {post && (
        <SegmentedControl
          placement="card"
          options={[
            { value: 'post', label: `This ${post.type}` },
            { value: 'account', label: 'The account' },
          ]}
          value={form.values.subject}
          onChange={(subject) => form.setValue('subject', subject)}
        />
      )}
      <FieldFrame label="Reason" error={form.getError('reason')}>
        <Column role="radiogroup" aria-label="Reason">
          {REPORT_REASONS.map((reason) => (
            <OptionRow
              key={reason}
              label={REASON_LABELS[reason]}
              isSelected={reason === form.values.reason}
              onPress={() => form.setValue('reason', reason)}
            />
          ))}
        </Column>
      </FieldFrame>
      <TextField
        label="Note (optional)"
        placeholder="Anything the moderator should know"
        returnKeyType="done"
        {...form.getInputProps('note')}
      />
    </Sheet>
  );
}
