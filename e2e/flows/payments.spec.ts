import { expect, type Page } from '@playwright/test';
import { createWatch } from '../../server/dev/factories/watches.js';
import {
  getButton,
  getHeading,
  getText,
  pressButton,
  pressButtons,
  selectTab,
} from '../support/actions.js';
import { getSampleUser, test } from '../support/fixtures.js';
import { readDeviceStorage, signIn, signOut } from '../support/flows.js';
import { dropNextRequest, dropNextResponse } from '../support/network.js';

const PAYMENTS_URL = '**/payments';
const RECEIPT_PREFIX = 'dev-approved:';

let page: Page;

test.beforeEach(async ({ server, database, openApp }) => {
  const owner = await getSampleUser(server, 'member');
  await createWatch(database, { owner, model: 'Seamaster', status: 'pending_payment' });
  page = await openApp({ account: 'member' });
  await selectTab(page, 'My Watches');
  await pressButtons(page, 'Pay', /^Pay £/);
});

/** The store charges only when a test presses Approve, and no test presses it twice. */
async function approveUnconfirmedPurchase() {
  await pressButton(page, 'Approve');
  await getText(page, /^Needs connection/).waitFor();
}

async function restartSession() {
  await pressButton(page, 'Back');
  await signOut(page);
  await signIn(page, 'member');
}

test('acceptance 10: a declined payment leaves the watch pending payment, with Retry', async () => {
  await pressButton(page, 'Decline');
  await expect(getText(page, /^The payment was declined/)).toBeVisible();

  await pressButton(page, 'Back');

  await expect(getButton(page, /Seamaster/)).toContainText('Pending payment');
  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('Retry after a lost response completes the payment without a second purchase', async () => {
  await dropNextResponse(page, PAYMENTS_URL);
  await approveUnconfirmedPurchase();

  await pressButton(page, 'Retry');

  await expect(getHeading(page, 'Pending verification')).toBeVisible();
});

test('Retry after a sign-out sends the stored receipt without a second purchase', async () => {
  await dropNextRequest(page, PAYMENTS_URL);
  await approveUnconfirmedPurchase();
  await restartSession();
  await selectTab(page, 'My Watches');

  await pressButtons(page, 'Pay', 'Retry');

  await expect(getHeading(page, 'Pending verification')).toBeVisible();
});

test('a recorded purchase whose response was lost is finished at the next sign-in', async () => {
  await dropNextResponse(page, PAYMENTS_URL);
  await approveUnconfirmedPurchase();
  expect(await readDeviceStorage(page)).toContain(RECEIPT_PREFIX);

  await restartSession();

  await expect.poll(() => readDeviceStorage(page)).not.toContain(RECEIPT_PREFIX);
});
