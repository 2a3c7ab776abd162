import { expect, type Page } from '@playwright/test';
import { createBusiness } from '../../server/dev/factories/businesses.js';
import { createFollow } from '../../server/dev/factories/community.js';
import { createUser } from '../../server/dev/factories/users.js';
import {
  addPhoto,
  fillFields,
  getButton,
  getHeading,
  getText,
  pressButton,
  pressButtons,
  selectTab,
} from '../support/actions.js';
import { getSampleUser, test } from '../support/fixtures.js';
import { openModerationItem, openProfileRow, submitDecision } from '../support/flows.js';

async function searchDirectory(page: Page, name: string) {
  await openProfileRow(page, /^Directory/);
  await fillFields(page, { 'Search by name': name });
}

test('acceptance 12: a business under review is absent from the directory', async ({ openApp }) => {
  const page = await openApp({ account: 'applicant' });

  await searchDirectory(page, 'Carvalho');

  await expect(getHeading(page, 'No businesses match')).toBeVisible();
});

test('acceptance 12: a business under review cannot open the story composer', async ({
  openApp,
}) => {
  const page = await openApp({ account: 'applicant' });

  await openProfileRow(page, /^My business/);
  await expect(getText(page, 'Under review')).toBeVisible();
  await expect(getButton(page, 'Post a story')).toBeHidden();

  await pressButton(page, 'Back');
  await selectTab(page, 'Community');
  await selectTab(page, 'Stories');
  await expect(getHeading(page, 'From verified businesses')).toBeVisible();
  await expect(getButton(page, 'New story')).toBeHidden();
});

test('an application is listed after a declined payment, a rejection and a correction', async ({
  openApp,
}) => {
  const rejectionReason = 'The number differs from the register extract.';
  const page = await openApp({ account: 'member' });
  const moderatorPage = await openApp({ account: 'moderator' });

  await test.step('apply', async () => {
    await openProfileRow(page, /^List your business/);
    await pressButton(page, 'Start application');
    await fillFields(page, {
      'Legal name': 'Haddad Horology',
      'Registration number': '12840917',
      City: 'Bristol',
    });
    await pressButton(page, 'Save and continue');
    await addPhoto(page, 'Add identity document');
    await addPhoto(page, 'Add business document');
    await pressButton(page, 'Submit and pay');
  });

  await test.step('retry a declined payment', async () => {
    await pressButtons(page, /^Pay /, 'Decline', 'Retry', 'Approve', 'Done');
    await expect(getText(page, 'Under review')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('reject', async () => {
    await openModerationItem(moderatorPage, 'Businesses', /Haddad Horology/);
    await pressButton(moderatorPage, 'Reject');
    await submitDecision(moderatorPage, 'Reject application', rejectionReason);
    await pressButtons(moderatorPage, 'Application rejected.', 'Back');
  });

  await test.step('correct without a second payment', async () => {
    await pressButton(page, /^My business/);
    await expect(getText(page, rejectionReason)).toBeVisible();
    await pressButton(page, 'Correct and resubmit');
    await fillFields(page, { 'Registration number': '12840971' });
    await pressButtons(page, 'Save and continue', 'Resubmit for review');
    await expect(getText(page, 'Under review')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('approve', async () => {
    await openModerationItem(moderatorPage, 'Businesses', /Haddad Horology/);
    await expect(getText(moderatorPage, '12840971')).toBeVisible();
    await pressButton(moderatorPage, 'Approve');
    await getText(moderatorPage, 'Business approved.').waitFor();
  });

  await searchDirectory(page, 'haddad');
  await expect(getButton(page, /^Haddad Horology Verified business Bristol/)).toBeVisible();
});

test('renewal restores a lapsed listing with its followers', async ({
  server,
  database,
  openApp,
}) => {
  const owner = await getSampleUser(server, 'member');
  const business = await createBusiness(database, { owner, city: 'Bath', status: 'lapsed' });
  await createFollow(database, await createUser(database), business);
  const page = await openApp({ account: 'member' });
  await openProfileRow(page, /^My business/);

  await pressButtons(page, 'Renew for 12 months', /^Pay /, 'Approve', 'Done');

  await pressButton(page, 'Preview public profile');
  await expect(getText(page, 'Bath · 1 follower')).toBeVisible();
});

test('an edited description shows on the public profile', async ({ openApp }) => {
  const page = await openApp({ account: 'dealer' });
  await openProfileRow(page, /^My business/);
  await pressButtons(page, 'Preview public profile', 'Edit profile');

  await fillFields(page, { Description: 'Now open on Sundays.' });
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Share this business')).toBeVisible();
  await expect(getText(page, 'Now open on Sundays.')).toBeVisible();
});

test('a story posted with a photo appears first in the feed', async ({ openApp }) => {
  const page = await openApp({ account: 'dealer' });
  await selectTab(page, 'Community');
  await selectTab(page, 'Stories');
  await pressButton(page, 'New story');
  await fillFields(page, { Story: 'A 1972 diver arrived today.' });
  await addPhoto(page, 'Add photo');
  await getButton(page, 'Remove photo').waitFor();

  await pressButton(page, 'Post story');

  await expect(getHeading(page, 'Community')).toBeVisible();
  await expect(getText(page, 'A 1972 diver arrived today.')).toBeInViewport();
});
