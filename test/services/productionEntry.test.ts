import type { Services } from '@/app/services/types';

const mockRegisterRootComponent = jest.fn();

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: mockRegisterRootComponent,
}));
jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'device-token' }),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => 'secure-session' }));
jest.mock('@/app/App', () => ({ App: () => null }));

/** Evaluates the entry and returns the services that its root component passes to `<App>`. */
function loadEntryServices(): Services {
  jest.isolateModules(() => jest.requireActual('@/index'));
  const [renderRoot] = mockRegisterRootComponent.mock.lastCall;
  return renderRoot().props.services;
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://lugmark.test/';
  process.env.EXPO_PUBLIC_SUPPORT_EMAIL = 'help@lugmark.test';
});

test('takes its configuration from the environment of the build', () => {
  expect(loadEntryServices().config).toEqual({
    apiUrl: 'https://lugmark.test',
    linkOrigins: ['https://lugmark.test'],
    supportEmail: 'help@lugmark.test',
  });
});

test.each(['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_SUPPORT_EMAIL'])('names a missing %s', (name) => {
  delete process.env[name];

  expect(loadEntryServices).toThrow(name);
});

test('offers no product, because it has no store adapter', async () => {
  expect(await loadEntryServices().billing.getProduct('watch_registration')).toBeNull();
});

test('never reports a purchase as successful', async () => {
  expect(await loadEntryServices().billing.purchase('listing', 'business-1')).toMatchObject({
    status: 'failed',
  });
});

test('reads the session from the secure store', async () => {
  expect(await loadEntryServices().sessionStorage.readSession()).toBe('secure-session');
});

test('takes the push token from the device', async () => {
  expect(await loadEntryServices().notifications.getPushToken()).toMatchObject({
    token: 'device-token',
  });
});
