import { expect, type Page } from '@playwright/test';
import { createBusiness } from '../../server/dev/factories/businesses.js';
import {
  checkSerial,
  fillFields,
  getButton,
  getField,
  getText,
  pressButton,
  pressButtons,
} from '../support/actions.js';
import { PASSWORD, test } from '../support/fixtures.js';
import { openProfileRow, scrollUntilVisible } from '../support/flows.js';
import { interceptRequest, SERVER_ERROR } from '../support/network.js';

function getListingCards(page: Page) {
  return page.getByRole('button', { name: /\d followers?$/ });
}

function searchByName(page: Page, text: string) {
  return fillFields(page, { 'Search by name': text });
}

test('a visitor finds a business, follows it through sign-up and sees it under Profile', async ({
  openApp,
}) => {
  const page = await openApp();
  await pressButtons(page, 'See all verified businesses', /^München/);
  await searchByName(page, 'muller');
  await expect(getListingCards(page)).toHaveText([/Müller & Söhne/]);
  await getListingCards(page).click();
  await getButton(page, 'Share this business').waitFor();

  await pressButtons(page, 'Follow Müller & Söhne', 'Create a free account');
  await fillFields(page, {
    'Display name': 'Robin Vale',
    'E-mail': 'robin@lugmark.test',
    Password: PASSWORD,
  });
  await pressButton(page, 'Create account');

  await expect(getButton(page, 'Following Müller & Söhne')).toBeVisible();
  await openProfileRow(page, 'Followed businesses');
  await expect(getListingCards(page)).toHaveText([/Müller & Söhne/]);
});

test('a slow earlier search response does not replace a later one', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'See all verified businesses');
  const earlierRoute = await interceptRequest(page, /q=vintge/, () => searchByName(page, 'vintge'));
  await searchByName(page, 'hoshikawa');
  await expect(getListingCards(page)).toHaveText([/Hoshikawa Tokei/]);

  await earlierRoute.continue();
  await (await earlierRoute.request().response())?.finished();

  // The round trip to another screen gives the earlier response time to render.
  await pressButtons(page, 'How we verify', 'Back');
  await expect(getListingCards(page)).toHaveText([/Hoshikawa Tokei/]);
});

test('Clear filters restores the list after an empty search', async ({ openApp }) => {
  const page = await openApp();
  await pressButtons(page, 'See all verified businesses', /^London/);
  await searchByName(page, 'hoshikawa');

  await pressButton(page, 'Clear filters');

  await expect(getListingCards(page).first()).toContainText('Atelier Keller');
  await expect(getField(page, 'Search by name')).toBeEmpty();
});

test('scrolling loads the directory to its last business', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'See all verified businesses');

  await scrollUntilVisible(getListingCards(page), getButton(page, 'Follow Zeitkammer Vogt'));

  await expect(getListingCards(page).last()).toContainText('Zeitkammer Vogt');
});

test('"No record" leads to the businesses that deal in the brand', async ({ openApp }) => {
  const page = await openApp();
  await checkSerial(page, 'Panerai', 'BB9990001');

  await pressButton(page, /^Buy from a verified business/);

  await expect(getListingCards(page)).toHaveText([/Corsini Tempo/]);
});

test('Follow shows at once and rolls back when the request fails', async ({
  database,
  openApp,
}) => {
  const { id } = await createBusiness(database, { name: 'Vale Watches' });
  const page = await openApp({ account: 'member', linkPath: `/b/${id}` });
  const route = await interceptRequest(page, '**/follows/*', () =>
    pressButton(page, 'Follow Vale Watches'),
  );
  await expect(getButton(page, 'Following Vale Watches')).toBeVisible();

  await route.fulfill(SERVER_ERROR);

  await expect(getButton(page, 'Follow Vale Watches')).toBeVisible();
  await expect(getText(page, 'London · 0 followers')).toBeVisible();
});

test('Back from a business link opens Check', async ({ database, openApp }) => {
  const { id } = await createBusiness(database, { name: 'Vale Watches' });
  const page = await openApp({ linkPath: `/b/${id}` });
  await getButton(page, 'Follow Vale Watches').waitFor();

  await pressButton(page, 'Back');

  await expect(getButton(page, 'Check for free')).toBeVisible();
});
