import { useMutation } from '@tanstack/react-query';
import { updateCurrentUser } from '@/app/api/accounts';
import { showErrorToast } from '@/app/components/ui';
import { useSettingsPrompt } from '@/app/hooks/ui/useSettingsPrompt';
import { useServices } from '@/app/providers/ServicesProvider';
import { useSession } from '@/app/providers/SessionProvider';

/** `usePushTokenSync` registers the token once the opt-in is saved. */
export function usePushOptIn(): { setPushOptIn: (pushOptIn: boolean) => void; isSaving: boolean } {
  const { notifications } = useServices();
  const { updateUser } = useSession();
  const showSettingsPrompt = useSettingsPrompt();
  const { mutate, isPending } = useMutation({
    async mutationFn(pushOptIn: boolean) {
      if (pushOptIn && !(await notifications.requestPermission())) {
        return showSettingsPrompt(
          'Notifications are off',
          'Allow notifications for Lugmark in Settings to get stolen alerts.',
        );
      }
      updateUser(await updateCurrentUser({ pushOptIn }));
    },
    onError: showErrorToast,
  });
  return { setPushOptIn: mutate, isSaving: isPending };
}
