import { useConfirmation } from '@/app/components/ui';
import { useServices } from '@/app/providers/ServicesProvider';

/** Returns a function that explains a denied permission and offers to open the phone's settings. */
export function useSettingsPrompt(): (title: string, message: string) => Promise<void> {
  const { openSettings } = useServices();
  const askConfirmation = useConfirmation();
  return async (title, message) => {
    if (await askConfirmation({ title, message, confirmLabel: 'Open Settings' }))
      await openSettings();
  };
}
