import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { registerPushToken } from '@/app/api/accounts';
import { showWarningToast } from '@/app/components/ui';
import { useIsOnline } from '@/app/hooks/ui/useIsOnline';
import { useServices } from '@/app/providers/ServicesProvider';
import { useSession } from '@/app/providers/SessionProvider';

/** Registers this phone while alerts are on. A token belongs to one session, and the OS can change it. */
export function usePushTokenSync(): void {
  const { notifications } = useServices();
  const isOptedIn = useSession().user?.pushOptIn === true;
  const isOnline = useIsOnline();
  const { mutate: registerPhone } = useMutation({
    async mutationFn() {
      if (await notifications.requestPermission())
        await registerPushToken(await notifications.getPushToken());
    },
    retry: 3,
    onError: () => showWarningToast('We couldn’t set up stolen alerts on this phone.'),
  });
  useEffect(() => {
    if (isOptedIn && isOnline) registerPhone();
  }, [isOptedIn, isOnline, registerPhone]);
}
