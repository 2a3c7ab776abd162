import type { ReactElement } from 'react';
import { ComposerScreen } from '@/app/components/community/ComposerScreen';
import { Chip, ChipGroup, FieldFrame, Notice, TextField } from '@/app/components/ui';
import { CATEGORY_LABELS, SERIAL_REMINDER, THREAD_CATEGORIES } from '@/app/content/community';
import { usePostThread } from '@/app/hooks/community/useForum';
import { useDiscardConfirmation } from '@/app/hooks/ui/useDiscardConfirmation';
import { useForm } from '@/app/hooks/ui/useForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { threadSchema } from '@/app/schemas/community';
import { MAX_LENGTHS } from '@/app/schemas/text';

export function NewThreadScreen({ navigation }: ScreenProps<'NewThread'>): ReactElement {
  const postThread = usePostThread();
  const form = useForm({
    schema: threadSchema,
    initialValues: { category: 'authentication', title: '', body: '' },
    async onSubmit(body) {
      const { id } = await postThread(body);
      navigation.replace('Thread', { id });
    },
  });
  useDiscardConfirmation(form.hasUnsavedEdits);

  return (
    <ComposerScreen title="New thread" form={form} submitLabel="Post thread">
      <FieldFrame label="Category">
        <ChipGroup>
          {THREAD_CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={CATEGORY_LABELS[category]}
              isSelected={category === form.values.category}
              onPress={() => form.setValue('category', category)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <TextField
        label="Title"
        placeholder="What’s your question?"
        characterLimit={MAX_LENGTHS.threadTitle}
        {...form.getInputProps('title', 'body')}
      />
      <TextField
        label="Message"
        placeholder="Give the details that help others answer"
        multiline
        characterLimit={MAX_LENGTHS.threadBody}
        {...form.getInputProps('body')}
      />
      <Notice tone="accent" icon="eye-off" message={SERIAL_REMINDER} />
    </ComposerScreen>
  );
}
