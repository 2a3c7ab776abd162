import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { User } from '@/app/api/schema';
import { ListRow, RowGroup, SectionHeader, SwitchRow, useConfirmation } from '@/app/components/ui';
import { useAuthentication } from '@/app/hooks/accounts/useAuthentication';
import { usePushOptIn } from '@/app/hooks/alerts/usePushOptIn';

export function AccountRows({ user }: { user: User }): ReactElement {
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const { signOutUser } = useAuthentication();
  const { setPushOptIn, isSaving } = usePushOptIn();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Sign out?',
      message:
        'Your watches stay registered. Their offline copy and your recent checks are removed from this phone.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOutUser();
  }

  return (
    <>
      <SectionHeader title="Account" />
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title="Stolen alerts"
          subtitle="At most 20 notifications a day"
          isOn={user.pushOptIn}
          isDisabled={isSaving}
          onChange={setPushOptIn}
        />
        <ListRow
          icon="ban-outline"
          title="Blocked accounts"
          onPress={() => navigation.navigate('BlockedAccounts')}
        />
        <ListRow
          icon="key-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow icon="log-out-outline" title="Sign out" onPress={confirmSignOut} />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
