import type { ReactElement } from 'react';
import type { Author } from '@/app/api/schema';
import { AuthorAvatar } from '@/app/components/community/AuthorAvatar';
import {
  Button,
  Header,
  ListRow,
  PagedList,
  RowGroup,
  Screen,
  TitleBar,
} from '@/app/components/ui';
import { useBlockedAccounts, useUnblock } from '@/app/hooks/community/useBlocks';
import type { ScreenProps } from '@/app/navigation/routes';

function BlockedAccountCard({ account }: { account: Author }): ReactElement {
  const { mutate: unblockAccount, isPending } = useUnblock(account);
  return (
    <RowGroup>
      <ListRow
        leading={<AuthorAvatar author={account} size={40} />}
        title={account.displayName}
        trailing={
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${account.displayName}`}
            variant="outline"
            size="small"
            isLoading={isPending}
            onPress={unblockAccount}
          />
        }
      />
    </RowGroup>
  );
}

export function BlockedAccountsScreen({
  navigation,
}: ScreenProps<'BlockedAccounts'>): ReactElement {
  const accounts = useBlockedAccounts();
  return (
    <Screen>
      <Header>
        <TitleBar title="Blocked accounts" />
      </Header>
      <PagedList
        query={accounts}
        renderItem={({ item }) => <BlockedAccountCard account={item} />}
        emptyState={{
          icon: 'ban-outline',
          title: 'Nobody is blocked',
          message: 'Block an account from the menu on any post, and they won’t be told.',
          action: { label: 'Back to Profile', onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
