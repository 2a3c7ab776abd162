import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, FormError, IconButton, Row, TextField } from '@/app/components/ui';
import { SERIAL_REMINDER } from '@/app/content/community';
import { usePostComment } from '@/app/hooks/community/useForum';
import { useDiscardConfirmation } from '@/app/hooks/ui/useDiscardConfirmation';
import { useForm } from '@/app/hooks/ui/useForm';
import { useSession } from '@/app/providers/SessionProvider';
import { useSignInGate } from '@/app/providers/SignInGateProvider';
import { commentSchema } from '@/app/schemas/community';
import { spacing } from '@/app/styles';
import { SuspensionNotice } from './SuspensionNotice';

export function CommentComposer({
  threadId,
  onPosted,
}: {
  threadId: string;
  onPosted: () => void;
}): ReactElement {
  const { user } = useSession();
  const requireSignIn = useSignInGate();
  const postComment = usePostComment(threadId);
  const form = useForm({
    schema: commentSchema,
    initialValues: { body: '' },
    clearsAfterSubmit: true,
    onSubmit: (body) => postComment(body).then(onPosted),
  });
  useDiscardConfirmation(form.hasUnsavedEdits);

  if (!user)
    return (
      <Button
        label="Sign in to comment"
        onPress={() => requireSignIn('Sign in to join the discussion')}
      />
    );
  if (user.suspension) return <SuspensionNotice suspension={user.suspension} />;

  const isEmpty = form.values.body === '';
  return (
    <>
      <FormError message={form.submitError} />
      <Row align="flex-start">
        <Column fill>
          <TextField
            label="Comment"
            isLabelHidden
            placeholder="Add a comment"
            hint={isEmpty ? undefined : SERIAL_REMINDER}
            multiline
            style={[styles.input, isEmpty && styles.emptyInput]}
            {...form.getInputProps('body')}
          />
        </Column>
        <Column style={styles.sendButton}>
          <IconButton
            icon="arrow-up"
            label="Post comment"
            variant="primary"
            isDisabled={isEmpty}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 50, maxHeight: 120 },
  emptyInput: { height: 50 },
  sendButton: { paddingTop: spacing.xs },
});
