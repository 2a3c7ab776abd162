import { Platform } from 'react-native';
import { deviceNotifications } from '@/app/services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notificationsMock = jest.requireMock('expo-notifications');
const tapListener = jest.fn();

function buildTapResponse(data: object | null): object {
  return { notification: { request: { content: { data } } } };
}

test('a denied permission gives false', async () => {
  expect(await deviceNotifications.requestPermission()).toBe(false);
});

test('a channel is created on Android only', async () => {
  await deviceNotifications.requestPermission();

  expect(notificationsMock.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('the push token is the token of the device', async () => {
  notificationsMock.getDevicePushTokenAsync.mockResolvedValue({
    type: Platform.OS,
    data: 'device-token',
  });

  expect(await deviceNotifications.getPushToken()).toEqual({
    token: 'device-token',
    platform: Platform.OS,
  });
});

describe('the tap that launched the app', () => {
  beforeEach(() => {
    notificationsMock.getLastNotificationResponse.mockReturnValueOnce(
      buildTapResponse({ theftReportId: 'theft-1' }),
    );
    deviceNotifications.subscribeToTaps(tapListener);
  });

  test('reaches the listener', () => {
    expect(tapListener).toHaveBeenCalledWith('theft-1');
  });

  test('is cleared, so that it is handled once', () => {
    expect(notificationsMock.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

test.each([
  [{ theftReportId: 'theft-2' }, 'theft-2'],
  [{ theftReportId: null }, null],
  [null, null],
])('a later tap with the data %j gives %s', (data, expectedId) => {
  deviceNotifications.subscribeToTaps(tapListener);
  const [emitResponse] = notificationsMock.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(buildTapResponse(data));

  expect(tapListener.mock.calls).toEqual([[expectedId]]);
});

test('unsubscribing removes the native listener', () => {
  const subscription = { remove: jest.fn() };
  notificationsMock.addNotificationResponseReceivedListener.mockReturnValueOnce(subscription);
  const unsubscribeFromTaps = deviceNotifications.subscribeToTaps(tapListener);

  unsubscribeFromTaps();

  expect(subscription.remove).toHaveBeenCalled();
});
