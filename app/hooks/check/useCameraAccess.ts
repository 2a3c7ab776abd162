import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera. Returns undefined until the user has answered. */
export function useCameraAccess(): boolean | undefined {
  const [permission, , readPermission] = useCameraPermissions({ request: true });

  // The user may have granted access in Settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  return permission?.granted;
}
