import { expect } from '@playwright/test';
import { createServerClient } from '../../server/test/support/client.js';
import {
  checkCode,
  checkSerial,
  fillFields,
  getButton,
  getField,
  getHeading,
  getText,
  pressButton,
  pressButtons,
  selectTab,
} from '../support/actions.js';
import { test } from '../support/fixtures.js';
import {
  getCheckResult,
  openOwnWatch,
  openProfileRow,
  readDeviceStorage,
  searchLedger,
  signIn,
  signOut,
  submitTheftReport,
} from '../support/flows.js';
import { OWNER_NAME, STOLEN_WATCH, VERIFIED_WATCH } from '../support/sampleData.js';

test('the mailed code resets the password', async ({ server, openApp }) => {
  const newPassword = 'a-new-password';
  const page = await openApp();
  await openProfileRow(page, 'Sign in or join');
  await fillFields(page, { 'E-mail': 'member@lugmark.test' });
  await pressButtons(page, 'Forgot password?', 'Send code');
  await getField(page, 'Code').waitFor();
  await server.runPendingJobs();
  const [code] = /\d{8}/.exec(server.sentMail[0].text)!;

  await fillFields(page, { Code: code, 'New password': newPassword });
  await pressButton(page, 'Set new password');

  await signOut(page);
  await signIn(page, 'member', newPassword);
  await expect(getText(page, 'Noor Haddad')).toBeVisible();
});

test('a 401 returns to sign-in', async ({ database, openApp }) => {
  const page = await openApp({ account: 'owner' });
  await openOwnWatch(page, VERIFIED_WATCH.name);
  await pressButton(page, 'Show full serial');
  await database.query('DELETE FROM sessions');

  await submitTheftReport(page, 'Leeds, UK');

  await expect(getText(page, 'Your session has ended. Sign in again.')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(VERIFIED_WATCH.serial);
});

test('sign-out ends the session on the server', async ({ server, openApp }) => {
  const page = await openApp({ account: 'owner' });
  const logoutResponse = page.waitForResponse('**/auth/logout');

  await signOut(page);

  const { authorization } = (await logoutResponse).request().headers();
  expect(authorization).toMatch(/^Bearer /);
  await createServerClient(server).get('/me').set({ authorization }).expect(401);
});

test('no watch, check or name of one user remains after another signs in', async ({ openApp }) => {
  const page = await openApp({ account: 'owner' });
  await checkSerial(page, VERIFIED_WATCH.brand, VERIFIED_WATCH.serial);
  await pressButton(page, 'Check another watch');
  await openOwnWatch(page, VERIFIED_WATCH.name);
  await pressButton(page, 'Show full serial');

  await signOut(page);
  await signIn(page, 'member');

  await selectTab(page, 'My Watches');
  await expect(getHeading(page, 'No watches yet')).toBeVisible();
  const deviceContent = (await page.content()) + (await readDeviceStorage(page));
  const { serial, serialMasked, code } = VERIFIED_WATCH;
  for (const text of [serial, serialMasked, code, OWNER_NAME, 'owner@lugmark.test'])
    expect(deviceContent).not.toContain(text);
});

test('sign-out clears the serials typed on Check and Ledger', async ({ openApp }) => {
  const page = await openApp({ account: 'owner' });
  await fillFields(page, { 'Serial number': VERIFIED_WATCH.serial });
  await selectTab(page, 'Ledger');
  await searchLedger(page, STOLEN_WATCH.serial);

  await signOut(page);

  await selectTab(page, 'Check');
  await expect(getField(page, 'Serial number')).toBeEmpty();
  await selectTab(page, 'Ledger');
  await expect(getField(page, 'Brand, model or serial')).toBeEmpty();
});

test('turning on stolen alerts registers the push token', async ({ server, openApp }) => {
  const page = await openApp({ account: 'member' });
  await selectTab(page, 'Profile');

  await page.getByRole('switch', { name: 'Stolen alerts' }).click();

  await expect.poll(() => server.pushService.tokens).toMatchObject([{ token: 'dev-push-token' }]);
});

test('a stolen watch still reads "Reported stolen" after its owner deletes the account', async ({
  openApp,
}) => {
  const page = await openApp({ account: 'owner' });
  await openProfileRow(page, 'Delete account');

  await pressButtons(page, 'Delete my account', 'Delete for good');
  await getButton(page, 'Sign in or join').waitFor();

  await selectTab(page, 'Check');
  await checkSerial(page, STOLEN_WATCH.brand, STOLEN_WATCH.serial);
  await expect(getCheckResult(page)).toHaveText('Reported stolen');
  await pressButton(page, 'Check another watch');
  await checkCode(page, STOLEN_WATCH.code);
  await expect(getCheckResult(page)).toHaveText('Reported stolen');
  await expect(getText(page, 'This certificate is no longer valid')).toBeVisible();
});
