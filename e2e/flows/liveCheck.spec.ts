import { expect, type Page } from '@playwright/test';
import { createVerifiedWatch } from '../../server/dev/factories/watches.js';
import { reportTheft } from '../../server/test/support/api-actions.js';
import { createServerClient } from '../../server/test/support/client.js';
import { checkCode, checkSerial, getHeading, getText, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { getCheckResult } from '../support/flows.js';
import { interceptRequest, SERVER_ERROR, setOffline } from '../support/network.js';
import { STOLEN_WATCH, VERIFIED_WATCH } from '../support/sampleData.js';

const CHECK_URL = '**/check?*';
const CERTIFICATE_LINK = { linkPath: `/c/${VERIFIED_WATCH.code}` };
const REQUEST_TIMEOUT_MS = 15_000;

/** The browser preview derives `AppState` from the document's visibility. */
function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('acceptance 11: a check while offline shows "Needs connection" and no result', async ({
  openApp,
}) => {
  const page = await openApp();
  await checkSerial(page, VERIFIED_WATCH.brand, VERIFIED_WATCH.serial);
  await getCheckResult(page).waitFor();
  await pressButton(page, 'Back');
  await setOffline(page, true);

  await pressButton(page, 'Check for free');

  await expect(getHeading(page, 'Needs connection')).toBeVisible();
  await expect(getCheckResult(page)).toBeHidden();
});

test('an open result turns to "Reported stolen" when the owner reports the theft', async ({
  server,
  database,
  openApp,
}) => {
  const watch = await createVerifiedWatch(database);
  const page = await openApp();
  await checkSerial(page, watch.brand, watch.serial);
  await expect(getCheckResult(page)).toHaveText('Registered, not reported');

  await reportTheft(createServerClient(server, watch.owner), watch).expect(200);

  await expect(getCheckResult(page)).toHaveText('Reported stolen');
});

test('an open "No record" gains the warning when a similar serial is reported', async ({
  server,
  database,
  openApp,
}) => {
  const watch = await createVerifiedWatch(database, { serial: 'AB123450' });
  const page = await openApp();
  await checkSerial(page, watch.brand, 'AB12345O');
  await expect(getCheckResult(page)).toHaveText('No record');

  await reportTheft(createServerClient(server, watch.owner), watch).expect(200);

  await expect(getText(page, 'A very similar serial is reported stolen')).toBeVisible();
});

test('an open result disappears when the phone goes offline', async ({ openApp }) => {
  const page = await openApp(CERTIFICATE_LINK);
  await getCheckResult(page).waitFor();

  await setOffline(page, true);

  await expect(getHeading(page, 'Needs connection')).toBeVisible();
  await expect(getCheckResult(page)).toBeHidden();
});

test('a theft reported while the phone was offline shows when it reconnects', async ({
  server,
  database,
  openApp,
}) => {
  const watch = await createVerifiedWatch(database);
  const page = await openApp({ linkPath: `/c/${watch.code}` });
  await getCheckResult(page).waitFor();
  await setOffline(page, true);
  await reportTheft(createServerClient(server, watch.owner), watch).expect(200);

  await setOffline(page, false);

  await expect(getCheckResult(page)).toHaveText('Reported stolen');
});

test('a result is removed when its refetch fails on return to the foreground', async ({
  openApp,
}) => {
  const page = await openApp(CERTIFICATE_LINK);
  await getCheckResult(page).waitFor();
  await setVisibility(page, 'hidden');
  await page.route(CHECK_URL, (route) => route.fulfill(SERVER_ERROR));

  await setVisibility(page, 'visible');

  await expect(getHeading(page, 'That didn’t load')).toBeVisible();
  await expect(getCheckResult(page)).toBeHidden();
});

const failures = [
  { cause: 'a 500', response: SERVER_ERROR, title: 'That didn’t load' },
  {
    cause: 'a 429',
    response: { status: 429, json: { error: { code: 'rate_limited', message: 'Too many.' } } },
    title: 'Too many checks',
  },
  {
    cause: 'the page of a captive portal',
    response: { contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' },
    title: 'Needs connection',
  },
];

for (const { cause, response, title } of failures) {
  test(`a repeated check that gets ${cause} shows "${title}" and no result`, async ({
    openApp,
  }) => {
    const page = await openApp(CERTIFICATE_LINK);
    await pressButton(page, 'Check another watch');
    await page.route(CHECK_URL, (route) => route.fulfill(response));

    await pressButton(page, /Check again/);

    await expect(getHeading(page, title)).toBeVisible();
    await expect(getCheckResult(page)).toBeHidden();
  });
}

test('a check without a response shows "Needs connection" after the 15 s timeout', async ({
  openApp,
}) => {
  const page = await openApp();

  await interceptRequest(page, CHECK_URL, () => checkCode(page, VERIFIED_WATCH.code));

  await expect(getHeading(page, 'Needs connection')).toBeVisible({
    timeout: 2 * REQUEST_TIMEOUT_MS,
  });
  await expect(getCheckResult(page)).toBeHidden();
});

test('Retry after a failed check shows the result', async ({ openApp }) => {
  const page = await openApp();
  await page.route(CHECK_URL, (route) => route.abort());
  await checkCode(page, STOLEN_WATCH.code);
  await getHeading(page, 'Needs connection').waitFor();
  await page.unroute(CHECK_URL);

  await pressButton(page, 'Retry');

  await expect(getCheckResult(page)).toHaveText('Reported stolen');
});
