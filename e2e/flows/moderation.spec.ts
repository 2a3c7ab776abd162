import { expect, type Page } from '@playwright/test';
import {
  createContentReport,
  createThread,
  hideTarget,
  toAccountTarget,
} from '../../server/dev/factories/community.js';
import { createServerClient } from '../../server/test/support/client.js';
import {
  fillFields,
  getButton,
  getHeading,
  getText,
  pressButton,
  pressButtons,
  selectTab,
} from '../support/actions.js';
import { getSampleUser, test } from '../support/fixtures.js';
import {
  getLedgerRows,
  openLiveLedger,
  openModerationItem,
  openOwnWatch,
  submitDecision,
} from '../support/flows.js';

const REASON = 'The evidence supports this decision.';

let page: Page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp({ account: 'moderator' });
});

test('the serial comparison answers match without showing the registered serial', async () => {
  await openModerationItem(page, 'Watches', /Tank Louis/);

  await fillFields(page, { 'Serial number': '481-207 nx' });
  await pressButton(page, 'Compare');

  await expect(getText(page, 'Match')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('481207NX');
});

test('a rejected watch shows the reason to its owner', async ({ openApp }) => {
  await openModerationItem(page, 'Watches', /Tank Louis/);

  await pressButton(page, 'Reject');
  await submitDecision(page, 'Reject watch', REASON);

  const ownerPage = await openApp({ account: 'owner' });
  await openOwnWatch(ownerPage, /Tank Louis/);
  await expect(getText(ownerPage, REASON)).toBeVisible();
});

test('a watch approved after a brand correction is registered under the listed brand', async ({
  server,
}) => {
  await openModerationItem(page, 'Watches', /Brietling/);
  await pressButton(page, 'Change to Breitling');
  await getText(page, 'Breitling Superocean').waitFor();

  await pressButton(page, 'Approve');
  await getHeading(page, 'Moderation').waitFor();

  const { body } = await createServerClient(server).get('/check?brand=Breitling&serial=2748815');
  expect(body.result).toBe('registered');
});

test('a disputed watch can be approved only after the active registration is revoked', async () => {
  await openModerationItem(page, 'Watches', /Disputed/);
  await expect(getButton(page, 'Approve')).toBeDisabled();

  await pressButton(page, 'Revoke the active registration');
  await submitDecision(page, 'Revoke registration', REASON);
  await pressButton(page, 'Approve');

  await expect(getText(page, /^Watch approved/)).toBeVisible();
});

test('a dismissal brings a hidden thread back', async ({ database }) => {
  await hideTarget(
    database,
    await createThread(database, { title: 'A fair question', body: 'Nothing wrong here.' }),
  );
  await openModerationItem(page, 'Reports', /Nothing wrong here/);

  await pressButton(page, 'Dismiss');
  await submitDecision(page, 'Dismiss reports', REASON);

  await pressButtons(page, 'Reports dismissed.', 'Back');
  await selectTab(page, 'Community');
  await expect(getButton(page, /^A fair question/)).toBeVisible();
});

test('a removed thread is no longer readable', async ({ server, database }) => {
  const thread = await createThread(database, { body: 'Cheap replicas for sale.' });
  await createContentReport(database, thread);
  await openModerationItem(page, 'Reports', /Cheap replicas/);

  await pressButton(page, 'Remove');
  await submitDecision(page, 'Remove post', REASON);

  await expect(getHeading(page, 'Moderation')).toBeVisible();
  await expect(getButton(page, /Cheap replicas/)).toBeHidden();
  await createServerClient(server).get(`/threads/${thread.id}`).expect(404);
});

test('a suspended member sees the reason in place of the composer', async ({
  server,
  database,
  openApp,
}) => {
  await createContentReport(database, toAccountTarget(await getSampleUser(server, 'member')));
  const memberPage = await openApp({ account: 'member' });
  await selectTab(memberPage, 'Community');
  await openModerationItem(page, 'Reports', /Noor Haddad/);

  await pressButton(page, 'Suspend');
  await submitDecision(page, 'Suspend account', REASON);

  await pressButton(memberPage, 'New thread');
  await expect(getText(memberPage, REASON)).toBeVisible();
  await expect(getButton(memberPage, 'Post thread')).toBeHidden();
});

test('a theft report closed from its entry leaves the ledger', async () => {
  await openLiveLedger(page);
  await pressButtons(page, /Nautilus/, /^Close this report/);

  await submitDecision(page, 'Close report', REASON);

  await expect(getLedgerRows(page).first()).toBeVisible();
  await expect(getButton(page, /Nautilus/)).toBeHidden();
});
