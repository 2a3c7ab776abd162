import { expect, type Page } from '@playwright/test';
import { createVerifiedWatch } from '../../server/dev/factories/watches.js';
import { reportTheft } from '../../server/test/support/api-actions.js';
import { createServerClient } from '../../server/test/support/client.js';
import { expireRecentAuthentication } from '../../server/test/support/sessions.js';
import {
  checkSerial,
  fillFields,
  getButton,
  getHeading,
  getText,
  pressButton,
  pressButtons,
  selectTab,
} from '../support/actions.js';
import { getSampleUser, PASSWORD, test } from '../support/fixtures.js';
import {
  deleteOpenWatch,
  getCheckResult,
  getLedgerRows,
  openLiveLedger,
  openOwnWatch,
  openPdfDocument,
  pressSheetButton,
  searchLedger,
  submitTheftReport,
} from '../support/flows.js';
import { dropNextResponse } from '../support/network.js';
import { STOLEN_WATCH, VERIFIED_WATCH } from '../support/sampleData.js';

const REGION = 'Tromsø, Norway';
const LEDGER_UPDATE_TIMEOUT_MS = 5_000;

async function markRecovered(page: Page) {
  await pressButton(page, 'Mark recovered');
  await pressSheetButton(page, 'Mark recovered');
}

test('acceptance 5: a theft reaches the ledger and the check of a second device within 5 s', async ({
  openApp,
}) => {
  const buyerPage = await openApp();
  await openLiveLedger(buyerPage);
  await searchLedger(buyerPage, 'Omega');
  const ownerPage = await openApp({ account: 'owner' });
  await openOwnWatch(ownerPage, VERIFIED_WATCH.name);

  await submitTheftReport(ownerPage, REGION);

  await expect(getLedgerRows(buyerPage).first()).toContainText(VERIFIED_WATCH.serialMasked, {
    timeout: LEDGER_UPDATE_TIMEOUT_MS,
  });
  await selectTab(buyerPage, 'Check');
  await checkSerial(buyerPage, VERIFIED_WATCH.brand, VERIFIED_WATCH.serial);
  await expect(getCheckResult(buyerPage)).toHaveText('Reported stolen');
});

test('acceptance 7: deleting a stolen watch is refused until it is marked recovered', async ({
  openApp,
}) => {
  const page = await openApp({ account: 'owner' });
  await openOwnWatch(page, STOLEN_WATCH.name);

  await deleteOpenWatch(page);
  // Pressing the toast dismisses it.
  await pressButton(page, 'A stolen watch can’t be deleted until you mark it recovered.');
  await markRecovered(page);
  await getText(page, 'The theft report is closed').waitFor();
  await deleteOpenWatch(page);

  await expect(getHeading(page, 'My watches')).toBeVisible();
  await expect(getButton(page, STOLEN_WATCH.name)).toBeHidden();
});

test('a retry after a lost response makes one theft report', async ({ database, openApp }) => {
  const page = await openApp({ account: 'owner' });
  await openOwnWatch(page, VERIFIED_WATCH.name);
  await dropNextResponse(page, '**/stolen');
  await submitTheftReport(page, REGION);
  await expect(getText(page, 'Your report isn’t confirmed. Send it again.')).toBeVisible();

  await pressSheetButton(page, 'Report stolen');

  await expect(getText(page, 'Now contact the police')).toBeVisible();
  const { rowCount } = await database.query('SELECT FROM theft_reports WHERE region = $1', [
    REGION,
  ]);
  expect(rowCount).toBe(1);
});

test('the Ledger tab does not count the owner’s own report', async ({
  server,
  database,
  openApp,
}) => {
  const otherWatch = await createVerifiedWatch(database, { brand: 'Tudor' });
  const page = await openApp({ account: 'owner' });
  await openOwnWatch(page, VERIFIED_WATCH.name);
  await submitTheftReport(page, REGION);
  await pressButton(page, 'Done');

  await reportTheft(createServerClient(server, otherWatch.owner), otherWatch).expect(200);

  await getText(page, /^Just reported stolen: Tudor/).waitFor();
  await expect(page.getByRole('tab', { name: 'Ledger' })).toHaveAccessibleName('Ledger, 1 new');
});

const timeZones = [
  { timezoneId: 'Pacific/Auckland', offset: '+13:00' },
  { timezoneId: 'America/Los_Angeles', offset: '-08:00' },
];

for (const { timezoneId, offset } of timeZones) {
  test(`a theft reported at 00:15 in UTC${offset} keeps its local date`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp({ account: 'owner', timezoneId });
    await page.clock.install({ time: `2025-01-15T00:15:00${offset}` });
    await page.goto(server.url);
    await openOwnWatch(page, VERIFIED_WATCH.name);

    await submitTheftReport(page, REGION);
    await pressButton(page, 'Done');

    await expect(getText(page, /^Stolen on 15 Jan 2025/)).toBeVisible();
  });
}

test('the document for the police has the full serial and a reference added later', async ({
  openApp,
}) => {
  const page = await openApp({ account: 'owner' });
  await openOwnWatch(page, STOLEN_WATCH.name);
  await pressButton(page, /^Police reference/);
  await fillFields(page, { 'Police reference': 'CR 2210 4471' });

  await pressButtons(page, 'Save', /^PDF for police/);

  const documentBody = (await openPdfDocument(page)).locator('body');
  await expect(documentBody).toContainText(STOLEN_WATCH.serial);
  await expect(documentBody).toContainText('CR 2210 4471');
});

test.describe('more than 5 minutes after the last password entry', () => {
  let page: Page;

  test.beforeEach(async ({ server, database, openApp }) => {
    page = await openApp({ account: 'owner' });
    await expireRecentAuthentication(database, await getSampleUser(server, 'owner'));
  });

  test('Report stolen asks for no password', async () => {
    await openOwnWatch(page, VERIFIED_WATCH.name);

    await submitTheftReport(page, REGION);

    await expect(getHeading(page, 'Your watch is flagged')).toBeVisible();
  });

  test('a recovery continues after the password is entered', async () => {
    await openOwnWatch(page, STOLEN_WATCH.name);
    await markRecovered(page);

    await fillFields(page, { Password: PASSWORD });
    await pressButtons(page, 'Continue', 'Confirm recovery');

    await expect(getText(page, 'Verified')).toBeVisible();
  });

  test('a wrong password leaves the watch stolen', async () => {
    await openOwnWatch(page, STOLEN_WATCH.name);
    await markRecovered(page);

    await fillFields(page, { Password: 'wrong-password' });
    await pressButton(page, 'Continue');
    await expect(getText(page, 'That password is wrong.')).toBeVisible();
    await pressButton(page, 'Cancel');

    await expect(getButton(page, 'Mark recovered')).toBeEnabled();
  });
});
