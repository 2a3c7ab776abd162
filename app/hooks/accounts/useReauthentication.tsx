import { hasErrorCode } from '@/app/api/errors';
import { PasswordSheet } from '@/app/components/accounts/PasswordSheet';
import { useOverlay } from '@/app/providers/OverlayProvider';

/**
 * Returns a function that runs `action`, and repeats it after a password entry if the server asks
 * for one. It resolves to false if the user cancels.
 */
export function useReauthentication(): (action: () => Promise<unknown>) => Promise<boolean> {
  const showOverlay = useOverlay();
  return async (action) => {
    try {
      await action();
    } catch (error) {
      if (!hasErrorCode(error, 'reauthentication_required')) throw error;
      const isAuthenticated = await showOverlay<true>((closeOverlay) => (
        <PasswordSheet onClose={closeOverlay} />
      ));
      if (!isAuthenticated) return false;
      await action();
    }
    return true;
  };
}
