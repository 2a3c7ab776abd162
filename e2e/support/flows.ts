import { expect, type Locator, type Page } from '@playwright/test';
import {
  fillFields,
  getField,
  getHeading,
  getText,
  pressButton,
  pressButtons,
  selectTab,
} from './actions.js';
import { PASSWORD } from './fixtures.js';

/** The heading of whichever check result is on screen. */
export function getCheckResult(page: Page) {
  return getHeading(page, /^(Registered, not reported|Reported stolen|No record)$/);
}

export async function submitSignIn(page: Page, account: string, password = PASSWORD) {
  await fillFields(page, { 'E-mail': `${account}@lugmark.test`, Password: password });
  await pressButton(page, 'Sign in');
}

export async function signIn(page: Page, account: string, password = PASSWORD) {
  await openProfileRow(page, 'Sign in or join');
  await submitSignIn(page, account, password);
  await getHeading(page, 'Account').waitFor();
}

export async function signOut(page: Page) {
  await openProfileRow(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
  await page.getByRole('button', { name: 'Sign in or join' }).waitFor();
}

/** For a button that has the same name as the one that opened the sheet. */
export function pressSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function openProfileRow(page: Page, name: string | RegExp) {
  await selectTab(page, 'Profile');
  await pressButton(page, name);
}

export async function openOwnWatch(page: Page, name: RegExp) {
  await selectTab(page, 'My Watches');
  await pressButton(page, name);
}

export function deleteOpenWatch(page: Page) {
  return pressButtons(page, 'More options', /^Delete/, 'Delete watch');
}

export async function submitTheftReport(page: Page, region: string) {
  await pressButton(page, 'Report stolen');
  await fillFields(page, { Region: region });
  await pressSheetButton(page, 'Report stolen');
}

export async function openModerationItem(page: Page, queue: string, name: RegExp) {
  await openProfileRow(page, /^Moderation/);
  await selectTab(page, queue);
  await pressButton(page, name);
}

export async function submitDecision(page: Page, confirmLabel: string, reason: string) {
  await fillFields(page, { Reason: reason });
  await pressSheetButton(page, confirmLabel);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Returns once the WebSocket is connected. */
export async function openLiveLedger(page: Page) {
  await selectTab(page, 'Ledger');
  await getText(page, 'Live').waitFor();
  await getLedgerRows(page).first().waitFor();
}

/** Only a row has a masked serial in its name. */
export function getLedgerRows(page: Page) {
  return page.getByRole('button', { name: '••' });
}

export async function searchLedger(page: Page, text: string) {
  const field = getField(page, 'Brand, model or serial');
  await field.fill(text);
  await field.press('Enter');
}

/** Scrolls to the last rendered row of a virtualized list until the list renders `target`. */
export async function scrollUntilVisible(rows: Locator, target: Locator) {
  await expect
    .poll(
      async () => {
        await rows.last().evaluate((row) => row.scrollIntoView());
        return target.isVisible();
      },
      { intervals: [250] },
    )
    .toBe(true);
}

/** Chooses the PDF in the open menu. The browser preview renders it in a new tab. */
export async function openPdfDocument(page: Page) {
  const popup = page.waitForEvent('popup');
  await pressButton(page, 'Share or save PDF');
  return popup;
}

export function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
