import { expect, type Page } from '@playwright/test';
import { createModerator } from '../../server/dev/factories/users.js';
import { createStolenWatch } from '../../server/dev/factories/watches.js';
import { createServerClient } from '../../server/test/support/client.js';
import type { TestServer } from '../../server/test/support/test-server.js';
import {
  addPhoto,
  checkSerial,
  chooseBrand,
  fillFields,
  getButton,
  getField,
  getHeading,
  getText,
  pressButton,
  pressButtons,
  selectTab,
} from '../support/actions.js';
import { getSampleUser, test } from '../support/fixtures.js';
import { getCheckResult, openModerationItem, openOwnWatch } from '../support/flows.js';
import { dropNextRequest } from '../support/network.js';

async function saveWatchDetails(page: Page, serial: string) {
  await selectTab(page, 'My Watches');
  await pressButton(page, 'Add a watch');
  await chooseBrand(page, 'Omega');
  await fillFields(page, { Model: 'Seamaster', 'Serial number': serial });
  await pressButton(page, 'Save and continue');
}

async function registerWatch(page: Page, serial: string) {
  await saveWatchDetails(page, serial);
  await addPhoto(page, 'Add receipt');
  await pressButtons(page, 'Continue', 'Submit and pay', /^Pay /, 'Approve', 'Done');
}

async function getMemberWatch(server: TestServer) {
  const client = createServerClient(server, await getSampleUser(server, 'member'));
  const { body } = await client.get('/watches').expect(200);
  return (await client.get(`/watches/${body.items[0].id}`).expect(200)).body;
}

test('acceptance 1: a new member sees "No watches yet" with an Add button', async ({ openApp }) => {
  const page = await openApp({ account: 'member' });

  await selectTab(page, 'My Watches');

  await expect(getHeading(page, 'No watches yet')).toBeVisible();
  await expect(getButton(page, 'Add')).toBeEnabled();
});

test('acceptance 2: a paid watch is pending review, with its serial normalized', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: 'member' });

  await registerWatch(page, 'ab-12 34cd');

  await expect(getButton(page, /Seamaster/)).toContainText('Pending verification');
  expect(await getMemberWatch(server)).toMatchObject({
    status: 'pending_review',
    serial: 'AB1234CD',
  });
});

test('acceptance 3: an approved watch is verified, with a certificate code and a QR code', async ({
  openApp,
}) => {
  const moderatorPage = await openApp({ account: 'moderator' });
  await openModerationItem(moderatorPage, 'Watches', /Tank Louis/);

  await pressButton(moderatorPage, 'Approve');
  await getText(moderatorPage, /^Watch approved/).waitFor();

  const ownerPage = await openApp({ account: 'owner' });
  await openOwnWatch(ownerPage, /Tank Louis/);
  await expect(ownerPage.getByRole('img', { name: 'Certificate QR code' })).toBeVisible();
  await expect(getText(ownerPage, 'Verified')).toBeVisible();
  await expect(getText(ownerPage, /^[2-9A-HJKMNP-Z]{5} [2-9A-HJKMNP-Z]{5}$/)).toBeVisible();
});

test('acceptance 4: a watch registered through the screens reads "Registered, not reported"', async ({
  server,
  database,
  openApp,
}) => {
  await registerWatch(await openApp({ account: 'member' }), 'ab-12 34cd');
  const { id } = await getMemberWatch(server);
  const moderatorClient = createServerClient(server, await createModerator(database));
  await moderatorClient.post(`/moderation/watches/${id}/approve`).send({}).expect(204);
  const visitorPage = await openApp();

  await checkSerial(visitorPage, 'Omega', 'AB1234CD');

  await expect(getCheckResult(visitorPage)).toHaveText('Registered, not reported');
  await expect(getText(visitorPage, 'AB••••CD')).toBeVisible();
});

test('the form warns before payment that the serial is reported stolen', async ({
  database,
  openApp,
}) => {
  const { serial } = await createStolenWatch(database, { brand: 'Omega' });
  const page = await openApp({ account: 'member' });
  await saveWatchDetails(page, serial);
  await addPhoto(page, 'Add receipt');

  await pressButton(page, 'Continue');

  await expect(getText(page, 'This serial is reported stolen')).toBeVisible();
});

test('a failed upload is stored once after Retry', async ({ server, openApp }) => {
  const page = await openApp({ account: 'member' });
  await saveWatchDetails(page, 'AB1234CD');
  await dropNextRequest(page, '**/proofs');
  await addPhoto(page, 'Add receipt');

  await pressButton(page, 'Retry upload');

  await expect(getButton(page, 'Continue')).toBeEnabled();
  expect((await getMemberWatch(server)).proofs).toHaveLength(1);
});

test('a rejected watch is resubmitted without a second payment', async ({ openApp }) => {
  const page = await openApp({ account: 'owner' });
  await openOwnWatch(page, /Portugieser/);

  await pressButtons(
    page,
    'Correct and resubmit',
    'Save and continue',
    'Continue',
    'Resubmit for review',
  );

  await expect(getText(page, 'Pending verification')).toBeVisible();
});

test.describe('leaving a form with unsaved edits', () => {
  let page: Page;

  test.beforeEach(async ({ openApp }) => {
    page = await openApp({ account: 'member' });
    await selectTab(page, 'My Watches');
    await pressButton(page, 'Add');
    await fillFields(page, { Model: 'Explorer' });
    await pressButton(page, 'Back');
  });

  test('Cancel keeps the typed text', async () => {
    await pressButton(page, 'Cancel');

    await expect(getField(page, 'Model')).toHaveValue('Explorer');
  });

  test('Discard closes the form', async () => {
    await pressButton(page, 'Discard');

    await expect(getHeading(page, 'No watches yet')).toBeVisible();
  });
});
