import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmation } from '@/app/components/ui';

/** Asks before the back button, the back gesture or a link closes a screen with unsaved edits. */
export function useDiscardConfirmation(hasUnsavedEdits: boolean): void {
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const isConfirmed = await askConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
