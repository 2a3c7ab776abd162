import { setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { Linking, Share } from 'react-native';
import { deviceServices } from '@/app/services/deviceServices';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

describe('a written session', () => {
  const { sessionStorage } = deviceServices;

  beforeEach(() => sessionStorage.writeSession('session'));

  test('is read from the secure store', async () => {
    expect(await sessionStorage.readSession()).toBe('session');
  });

  test('is null after its deletion', async () => {
    await sessionStorage.deleteSession();

    expect(await sessionStorage.readSession()).toBeNull();
  });

  test('is bound to this device', () => {
    expect(setItemAsync).toHaveBeenCalledWith(expect.any(String), 'session', {
      keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  });
});

test('shareText opens the share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await deviceServices.shareText('A link');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'A link' });
});

test('openSettings opens the settings of the app', async () => {
  await deviceServices.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
