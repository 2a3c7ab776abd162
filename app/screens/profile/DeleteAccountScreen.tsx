import type { ReactElement } from 'react';
import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  SectionHeader,
  StackScreen,
  useConfirmation,
} from '@/app/components/ui';
import { useAccountDeletion } from '@/app/hooks/accounts/useAccount';

export function DeleteAccountScreen(): ReactElement {
  const askConfirmation = useConfirmation();
  const { deleteOwnAccount, isDeleting } = useAccountDeletion();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete your account?',
      message: 'This can’t be undone. Any theft report stays on the ledger, with no link to you.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) deleteOwnAccount();
  }

  return (
    <StackScreen
      title="Delete account"
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      }
    >
      <SectionHeader title="What is deleted" />
      <RowGroup>
        <ListRow
          icon="watch-outline"
          title="Your watches and proof photos"
          subtitle="Their certificates stop being valid."
        />
        <ListRow
          icon="chatbubbles-outline"
          title="Your posts, follows and blocks"
          subtitle="Replies to your threads go with them."
        />
        <ListRow
          icon="storefront-outline"
          title="Your business"
          subtitle="Its listing, documents and stories, including any time you’ve paid for."
        />
      </RowGroup>
      <Notice
        tone="warning"
        title="Theft reports stay"
        message="A watch you reported stolen keeps showing as stolen, without your name or police reference. You won’t be able to mark it recovered yourself."
      />
    </StackScreen>
  );
}
