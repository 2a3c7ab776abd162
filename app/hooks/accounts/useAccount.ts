import { useMutation } from '@tanstack/react-query';
import { deleteAccount, updateCurrentUser } from '@/app/api/accounts';
import { showErrorToast, showToast } from '@/app/components/ui';
import { useSession } from '@/app/providers/SessionProvider';
import { useReauthentication } from './useReauthentication';

export function useDisplayNameUpdate(): (displayName: string) => Promise<void> {
  const { updateUser } = useSession();
  return (displayName) => updateCurrentUser({ displayName }).then(updateUser);
}

export function useAccountDeletion(): { deleteOwnAccount: () => void; isDeleting: boolean } {
  const { endSession } = useSession();
  const runWithReauthentication = useReauthentication();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!(await runWithReauthentication(deleteAccount))) return;
      await endSession();
      showToast('Your account was deleted.');
    },
    onError: showErrorToast,
  });
  return { deleteOwnAccount: mutate, isDeleting: isPending };
}
