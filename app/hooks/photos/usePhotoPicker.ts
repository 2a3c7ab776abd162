import { showWarningToast, useMenu } from '@/app/components/ui';
import { useSettingsPrompt } from '@/app/hooks/ui/useSettingsPrompt';
import { useServices } from '@/app/providers/ServicesProvider';
import type { PhotoSource } from '@/app/services/photos';

const DENIED_MESSAGES = {
  camera: {
    title: 'Camera access is off',
    message: 'Allow the camera for Lugmark in Settings, or choose a photo from your library.',
  },
  library: {
    title: 'Photo access is off',
    message: 'Allow photos for Lugmark in Settings. We only ever see the ones you pick.',
  },
};

/** Returns a function that asks for camera or library, and passes the photo's URI to `onPick`. */
export function usePhotoPicker(): (onPick: (uri: string) => void) => Promise<void> {
  const { photos } = useServices();
  const showMenu = useMenu();
  const showSettingsPrompt = useSettingsPrompt();

  async function pickFromSource(source: PhotoSource, onPick: (uri: string) => void): Promise<void> {
    if (!(await photos.requestPermission(source))) {
      return showSettingsPrompt(DENIED_MESSAGES[source].title, DENIED_MESSAGES[source].message);
    }
    const uri = await photos
      .pickPhoto(source)
      .catch(() => showWarningToast('We couldn’t open that photo. Try another one.'));
    if (uri) onPick(uri);
  }

  return (onPick) =>
    showMenu('Add a photo', [
      {
        icon: 'camera-outline',
        title: 'Take a photo',
        onSelect: () => pickFromSource('camera', onPick),
      },
      {
        icon: 'images-outline',
        title: 'Choose from library',
        onSelect: () => pickFromSource('library', onPick),
      },
    ]);
}
