import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { storedCheckHistory } from '@/app/storage/checkHistory';
import { storedWatchCache } from '@/app/storage/watchCache';
import { getRequests, stubError, stubResponse } from '../support/apiStub';
import { takeConsoleMessages } from '../support/consoleMessages';
import {
  API_URL,
  buildCertificateResult,
  buildPage,
  buildLedgerEntry,
  buildUser,
  CERTIFICATE_CODE,
  CERTIFICATE_URL,
  SERIAL,
} from '../support/factories';
import { createFakeServices, createFakeSessionStorage } from '../support/fakeServices';
import { advanceTime, flushUpdates, pressControls } from '../support/interactions';
import { renderApp, SESSION_TOKEN } from '../support/renderApp';
import { stubSampleResponses } from '../support/sampleResponses';

const user = buildUser();

beforeEach(() => stubSampleResponses());

describe('a stored session', () => {
  test('authorizes the first request', async () => {
    await renderApp({ user });

    expect(getRequests('GET /me')).toMatchObject([{ authorization: `Bearer ${SESSION_TOKEN}` }]);
  });

  test('leads to sign-in when the server has ended it', async () => {
    stubError('GET /me', 401, 'unauthenticated');

    await renderApp({ user });

    expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });
});

describe('after My Watches has loaded', () => {
  async function restartOffline(sessionUser = user): Promise<void> {
    screen.unmount();
    await renderApp({ user: sessionUser, isOnline: false });
    await pressControls('My Watches');
  }

  beforeEach(async () => {
    await renderApp({ user });
    await pressControls('My Watches');
  });

  test('an offline start shows the saved copy', async () => {
    await restartOffline();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText(/^Saved copy/)).toBeOnTheScreen();
    expect(screen.getByText('Seamaster')).toBeOnTheScreen();
  });

  test('the saved copy is read-only', async () => {
    await restartOffline();

    await pressControls('Seamaster');

    expect(screen.getByLabelText('Certificate QR code')).toBeOnTheScreen();
    expect(screen.queryByText('Report stolen')).toBeNull();
  });

  test('another user does not see the saved copy', async () => {
    await restartOffline(buildUser({ id: 'other-user' }));

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  test('the saved copy holds no full serial', async () => {
    const storedJson = await AsyncStorage.getItem(storedWatchCache.key);

    expect(storedJson).toContain('Seamaster');
    expect(storedJson).not.toContain(SERIAL);
  });

  test('signing out removes the saved copy', async () => {
    stubResponse('POST /auth/logout', '', 204);

    await pressControls('Profile', 'Sign out', 'Sign out');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('damaged phone storage', () => {
  test.each(['{"token":', '[{"brand":7}]'])(
    'with the value %s starts the app for a visitor',
    async (value) => {
      await AsyncStorage.setItem(storedCheckHistory.key, value);
      await AsyncStorage.setItem(storedWatchCache.key, value);

      await renderApp({ services: { sessionStorage: createFakeSessionStorage(value) } });
      await pressControls('Profile');

      expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
    },
  );

  test('that fails to read does not prevent the start', async () => {
    const sessionStorage = createFakeSessionStorage(null);
    jest.spyOn(sessionStorage, 'readSession').mockRejectedValue(new Error('decryption failed'));
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is corrupt'));

    await renderApp({ services: { sessionStorage } });

    expect(screen.getByText('Check for free')).toBeOnTheScreen();
  });
});

describe('a cold start from a link', () => {
  test.each([
    [CERTIFICATE_URL, 'Registered, not reported'],
    [`lugmark://c/${CERTIFICATE_CODE}`, 'Registered, not reported'],
    [`${API_URL}/b/business-1`, 'Vintage divers since 1984.'],
    ['lugmark://unknown/path', 'Check for free'],
    ['lugmark://SignIn', 'Check for free'],
    [`lugmark://CheckResult?brand=Omega&serial=${SERIAL}`, 'Check for free'],
  ])('%s shows "%s"', async (initialUrl, expectedText) => {
    await renderApp({ initialUrl });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('has the Check screen below the linked one', async () => {
    await renderApp({ initialUrl: CERTIFICATE_URL });

    await pressControls('Back');

    expect(screen.getByText('Check for free')).toBeOnTheScreen();
  });

  test('ignores a serial in the link', async () => {
    await renderApp({ initialUrl: `${CERTIFICATE_URL}?serial=${SERIAL}` });

    expect(getRequests('GET /check')[0]?.query).toEqual({ code: CERTIFICATE_CODE });
  });

  test('opens a link that a slow phone reports late', async () => {
    await renderApp({ initialUrl: CERTIFICATE_URL, initialUrlDelayMs: 500 });

    await advanceTime(500);
    await flushUpdates();

    expect(screen.queryByText('Registered, not reported')).toBeOnTheScreen();
  });
});

describe('a cold start from a notification', () => {
  test.each([
    ['an alert opens its theft report', 'theft-1', 'Been offered this watch?'],
    ['a digest opens the ledger', null, 'Stolen ledger'],
  ])('of %s', async (_title, theftReportId, expectedText) => {
    const { notifications } = createFakeServices();
    jest.spyOn(notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
      listener(theftReportId);
      return () => undefined;
    });

    await renderApp({ services: { notifications } });

    expect(screen.queryByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a screen that fails to render', () => {
  const INVALID_TIME = 'not a time';

  beforeEach(() => {
    stubResponse('GET /ledger', buildPage(buildLedgerEntry({ reportedAt: INVALID_TIME })));
    stubResponse('GET /check', buildCertificateResult({ checkedAt: INVALID_TIME }));
  });

  // React logs the error that the boundary catches.
  afterEach(() => expect(takeConsoleMessages()[0]).toContain('Invalid time value'));

  test('is replaced by an explanation', async () => {
    await renderApp();

    await pressControls('Ledger');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('leads back to Check', async () => {
    await renderApp();

    await pressControls('Ledger', 'Start again');

    expect(screen.getByText('Check for free')).toBeOnTheScreen();
  });

  test('is not opened again by the link that launched the app', async () => {
    await renderApp({ initialUrl: CERTIFICATE_URL });

    await pressControls('Start again');

    expect(screen.queryByText('Check for free')).toBeOnTheScreen();
  });
});
