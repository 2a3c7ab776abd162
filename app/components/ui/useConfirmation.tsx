import { useOverlay } from '@/app/providers/OverlayProvider';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Returns a function that asks for a confirmation and resolves to the answer. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const showOverlay = useOverlay();
  return async ({ title, message, confirmLabel, isDestructive }) => {
    const isConfirmed = await showOverlay<true>((closeOverlay) => (
      <Sheet
        title={title}
        message={message}
        onDismiss={closeOverlay}
        actions={
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => closeOverlay(true)}
          />
        }
      />
    ));
    return isConfirmed === true;
  };
}
