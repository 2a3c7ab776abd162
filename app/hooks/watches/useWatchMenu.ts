import { useNavigation } from '@react-navigation/native';
import { useConfirmation, useMenu, type MenuOption } from '@/app/components/ui';
import type { WatchSummary } from '@/app/storage/watchCache';
import { getWatchName } from '@/app/utils/watchName';
import { useDeleteWatch } from './useWatchMutations';

export function useWatchMenu(watch: WatchSummary): () => void {
  const navigation = useNavigation();
  const showMenu = useMenu();
  const askConfirmation = useConfirmation();
  const deletion = useDeleteWatch(watch.id, navigation.goBack);

  async function confirmDeletion(): Promise<void> {
    const message = watch.certificate
      ? 'This is how you hand over a watch you’ve sold. Its certificate stops being valid, your proof photos are removed, and the buyer can register the serial.'
      : 'Its details and proof photos are removed. A payment you’ve made for it can’t be used for another watch.';
    if (
      await askConfirmation({
        title: 'Delete this watch?',
        message,
        confirmLabel: 'Delete watch',
        isDestructive: true,
      })
    )
      deletion.mutate();
  }

  const editOption: MenuOption = {
    icon: 'create-outline',
    title: 'Edit',
    onSelect: () => navigation.navigate('WatchForm', { id: watch.id }),
  };
  const deleteOption: MenuOption = {
    icon: 'trash-outline',
    tone: 'danger',
    title: 'Delete',
    subtitle: 'If you’ve sold it or added it by mistake',
    onSelect: confirmDeletion,
  };
  const isEditable = watch.status === 'draft' || watch.status === 'rejected';
  return () =>
    showMenu(getWatchName(watch), isEditable ? [editOption, deleteOption] : [deleteOption]);
}
