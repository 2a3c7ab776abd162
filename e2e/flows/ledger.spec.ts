import { expect, type Page } from '@playwright/test';
import { createVerifiedWatch } from '../../server/dev/factories/watches.js';
import { reportTheft } from '../../server/test/support/api-actions.js';
import { createServerClient } from '../../server/test/support/client.js';
import type { TestServer } from '../../server/test/support/test-server.js';
import {
  chooseOption,
  getButton,
  getHeading,
  getText,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { test } from '../support/fixtures.js';
import {
  getLedgerRows,
  openLiveLedger,
  scrollUntilVisible,
  searchLedger,
} from '../support/flows.js';
import { setOffline } from '../support/network.js';
import { STOLEN_WATCH } from '../support/sampleData.js';

const NEW_REGION = 'Tromsø, Norway';

async function reportNewTheft(server: TestServer) {
  const watch = await createVerifiedWatch(server.dependencies.pool);
  await reportTheft(createServerClient(server, watch.owner), watch, { region: NEW_REGION }).expect(
    200,
  );
}

let page: Page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp();
  await openLiveLedger(page);
});

test('a search finds a brand by its alias', async () => {
  await searchLedger(page, 'AP');

  await expect(getLedgerRows(page)).toHaveText([/Audemars Piguet Royal Oak/]);
});

test('a serial is found only once its brand is picked', async () => {
  await searchLedger(page, STOLEN_WATCH.serial);
  await expect(getHeading(page, 'No reports match')).toBeVisible();

  await pressButton(page, 'Pick a brand');
  await chooseOption(page, /^Rolex/);

  await expect(getLedgerRows(page)).toHaveText([new RegExp(STOLEN_WATCH.serialMasked)]);
});

test('the brand and model filters list the matching reports, newest first', async () => {
  await pressButton(page, 'Brand');
  await chooseOption(page, /^Omega/);
  await pressButton(page, 'Model');
  await chooseOption(page, /^Speedmaster/);

  await expect(getLedgerRows(page)).toHaveText([/Speedmaster.*Paris/, /Speedmaster.*Toronto/]);
});

test('scrolling loads the next page', async () => {
  await scrollUntilVisible(getLedgerRows(page), getButton(page, /Tudor Pelagos/));

  await expect(getLedgerRows(page).last()).toContainText('Tudor Pelagos');
});

test('the ledger shows "Needs connection" and no rows while offline', async () => {
  await setOffline(page, true);

  await expect(getHeading(page, 'Needs connection')).toBeVisible();
  await expect(getLedgerRows(page)).toHaveCount(0);
});

test('the toast of a new report opens its ledger entry', async ({ server }) => {
  await selectTab(page, 'Profile');
  await reportNewTheft(server);

  await pressButton(page, `Just reported stolen: Omega Seamaster, ${NEW_REGION}`);

  await expect(getHeading(page, 'Reported stolen')).toBeVisible();
  await expect(getText(page, NEW_REGION)).toBeVisible();
});

test('the tab counts new reports until the ledger is opened', async ({ server }) => {
  await selectTab(page, 'Profile');
  await reportNewTheft(server);
  await reportNewTheft(server);

  await selectTab(page, 'Ledger, 2 new');

  await expect(page.getByRole('tab', { name: 'Ledger' })).toHaveAccessibleName('Ledger');
});

test('a recovered watch leaves the open ledger', async ({ server, database }) => {
  const watch = await createVerifiedWatch(database);
  const ownerClient = createServerClient(server, watch.owner);
  await reportTheft(ownerClient, watch, { region: NEW_REGION }).expect(200);
  await expect(getLedgerRows(page).first()).toContainText(NEW_REGION);

  await ownerClient.post(`/watches/${watch.id}/recovered`).expect(200);

  await expect(getLedgerRows(page).first()).not.toContainText(NEW_REGION);
});

test('a report made while the WebSocket was down appears after it reconnects', async ({
  server,
}) => {
  let isSocketRefused = true;
  await page.routeWebSocket('**/ledger/events', (socket) =>
    isSocketRefused ? socket.close() : socket.connectToServer(),
  );
  await page.goto(server.url);
  await selectTab(page, 'Ledger');
  await getLedgerRows(page).first().waitFor();
  await expect(getText(page, 'Reconnecting…')).toBeVisible();
  await reportNewTheft(server);

  isSocketRefused = false;

  await expect(getLedgerRows(page).first()).toContainText(NEW_REGION);
});
