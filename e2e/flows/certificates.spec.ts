import { expect, type Page } from '@playwright/test';
import { OWNER_WATCHES } from '../../server/dev/seed/data/owner-watches.js';
import { checkCode, getButton, getText, pressButton, selectTab } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import {
  deleteOpenWatch,
  getCheckResult,
  openOwnWatch,
  openPdfDocument,
  readDeviceStorage,
} from '../support/flows.js';
import { decodeQrCode } from '../support/qrCodes.js';
import { OWNER_NAME, VERIFIED_WATCH } from '../support/sampleData.js';

let page: Page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp({ account: 'owner', deviceScaleFactor: 2 });
  await openOwnWatch(page, VERIFIED_WATCH.name);
});

async function openCertificateDocument() {
  await pressButton(page, 'Print / PDF');
  const documentPage = await openPdfDocument(page);
  await documentPage.setViewportSize({ width: 794, height: 1123 });
  return documentPage.locator('body');
}

const qrCodeFinders = {
  'on screen': async () => page.getByRole('img', { name: 'Certificate QR code' }),
  'in the document': openCertificateDocument,
};

for (const [location, findQrCode] of Object.entries(qrCodeFinders)) {
  test(`the QR code ${location} is a link that opens the certificate`, async ({
    server,
    openApp,
  }) => {
    const link = new URL(await decodeQrCode(await findQrCode()));

    const buyerPage = await openApp({ linkPath: link.pathname });

    expect(link.origin).toBe(server.dependencies.config.PUBLIC_URL);
    await expect(getCheckResult(buyerPage)).toHaveText('Registered, not reported');
    await expect(getText(buyerPage, VERIFIED_WATCH.formattedCode)).toBeVisible();
  });
}

test('the document has the masked serial, and no owner or status', async () => {
  const documentBody = await openCertificateDocument();

  await expect(documentBody).toContainText(VERIFIED_WATCH.serialMasked);
  for (const text of [VERIFIED_WATCH.serial, OWNER_NAME, 'Verified', 'Registered, not reported'])
    await expect(documentBody).not.toContainText(text);
});

test('the full serial is hidden until the owner taps Show', async () => {
  await getButton(page, 'Show full serial').waitFor();
  await expect(getText(page, VERIFIED_WATCH.serial)).toBeHidden();

  await pressButton(page, 'Show full serial');

  await expect(getText(page, VERIFIED_WATCH.serial)).toBeVisible();
});

test('the watch cache holds masked serials only', async () => {
  await getButton(page, 'Show full serial').waitFor();

  const storage = await readDeviceStorage(page);

  expect(storage).toContain(VERIFIED_WATCH.serialMasked);
  for (const { serial } of OWNER_WATCHES) expect(storage).not.toContain(serial);
});

test('a start without the server keeps the session and shows the cached certificate', async ({
  server,
}) => {
  await page.route(/\/(health|me|watches)\b/, (route) => route.abort());
  await page.goto(server.url);

  await openOwnWatch(page, VERIFIED_WATCH.name);

  await expect(getText(page, 'This is a saved copy')).toBeVisible();
  await expect(getText(page, VERIFIED_WATCH.formattedCode)).toBeVisible();
  await expect(getButton(page, 'More options')).toBeHidden();
});

test('deleting a watch revokes its certificate', async () => {
  await deleteOpenWatch(page);
  await getText(page, 'Watch deleted.').waitFor();

  await selectTab(page, 'Check');
  await checkCode(page, VERIFIED_WATCH.code);

  await expect(getCheckResult(page)).toHaveText('No record');
  await expect(getText(page, 'This certificate is no longer valid')).toBeVisible();
});
