import { expect } from '@playwright/test';
import { createStolenWatch, createVerifiedWatch } from '../../server/dev/factories/watches.js';
import { reportTheft } from '../../server/test/support/api-actions.js';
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
} from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { getCheckResult, readDeviceStorage } from '../support/flows.js';
import { OWNER_NAME, REVOKED_CODE, STOLEN_WATCH, VERIFIED_WATCH } from '../support/sampleData.js';

test('acceptance 4: a verified serial reads "Registered, not reported" and is masked', async ({
  database,
  openApp,
}) => {
  await createVerifiedWatch(database, { brand: 'Omega', serial: 'AB1234CD' });
  const page = await openApp();

  await checkSerial(page, 'Omega', 'ab-12 34cd');

  await expect(getCheckResult(page)).toHaveText('Registered, not reported');
  await expect(getText(page, 'AB••••CD')).toBeVisible();
});

test('acceptance 6: the same serial under another brand reads "No record"', async ({
  database,
  openApp,
}) => {
  await createStolenWatch(database, { brand: 'Omega', serial: 'AB1234CD' });
  const page = await openApp();

  await checkSerial(page, 'Rolex', 'AB1234CD');

  await expect(getCheckResult(page)).toHaveText('No record');
  await expect(getText(page, 'This is not proof the watch is clean')).toBeVisible();
});

test('a stolen result shows the region, and neither the owner nor the full serial', async ({
  openApp,
}) => {
  const page = await openApp();

  await checkCode(page, STOLEN_WATCH.code.toLowerCase());

  await expect(getCheckResult(page)).toHaveText('Reported stolen');
  await expect(getText(page, 'London, UK')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(STOLEN_WATCH.serial);
  await expect(page.locator('body')).not.toContainText(OWNER_NAME);
});

test('the suggestion for a misspelled brand finds the stolen watch', async ({
  database,
  openApp,
}) => {
  const watch = await createStolenWatch(database, { brand: 'Breitling' });
  const page = await openApp();
  await checkSerial(page, 'Brietling', watch.serial);
  await expect(getText(page, '“Brietling” isn’t in our brand list')).toBeVisible();

  await pressButton(page, 'Check as Breitling');

  await expect(getCheckResult(page)).toHaveText('Reported stolen');
});

test.describe('Compare serial', () => {
  const MISMATCH_NOTICE = 'This certificate is for a different watch';
  const comparisons = [
    {
      subject: 'the registered serial',
      serial: '8421 3907',
      result: 'Registered, not reported',
      notice: 'The serial matches this certificate',
    },
    { subject: 'another serial', serial: '84213900', result: 'No record', notice: MISMATCH_NOTICE },
    {
      subject: 'a stolen serial',
      serial: '78615204',
      result: 'Reported stolen',
      notice: MISMATCH_NOTICE,
    },
  ];

  for (const { subject, serial, result, notice } of comparisons) {
    test(`a valid certificate with ${subject} reads "${result}"`, async ({ openApp }) => {
      const page = await openApp();
      await checkCode(page, VERIFIED_WATCH.code);

      await fillFields(page, { 'Serial number': serial });
      await pressButton(page, 'Compare');

      await expect(getText(page, notice)).toBeVisible();
      await expect(getCheckResult(page)).toHaveText(result);
    });
  }
});

test.describe('history', () => {
  test('a row runs a new check after a restart', async ({ server, database, openApp }) => {
    const watch = await createVerifiedWatch(database, { serial: 'AB1234CD' });
    const page = await openApp();
    await checkSerial(page, watch.brand, watch.serial);
    await pressButton(page, 'Check another watch');
    await reportTheft(createServerClient(server, watch.owner), watch).expect(200);
    await page.goto(server.url);

    await pressButton(page, /Omega AB••••CD/);

    await expect(getCheckResult(page)).toHaveText('Reported stolen');
  });

  test('removing a row keeps the others', async ({ openApp }) => {
    const page = await openApp({ linkPath: `/c/${VERIFIED_WATCH.code}` });
    await pressButton(page, 'Check another watch');
    await checkCode(page, STOLEN_WATCH.code);

    await pressButtons(page, 'Check another watch', 'See all recent checks', 'Remove from history');

    await expect(page.getByRole('button', { name: /^Code/ })).toContainText([
      VERIFIED_WATCH.formattedCode,
    ]);
  });

  test('Clear all removes the checks from the device', async ({ openApp }) => {
    const page = await openApp({ linkPath: `/c/${VERIFIED_WATCH.code}` });
    await pressButtons(page, 'Check another watch', 'See all recent checks');

    await pressButtons(page, 'Clear all checks', 'Clear all');

    await expect(getHeading(page, 'No checks yet')).toBeVisible();
    expect(await readDeviceStorage(page)).not.toContain(VERIFIED_WATCH.code);
  });
});

test.describe('links', () => {
  test('a revoked certificate reads "No record" and says that it is no longer valid', async ({
    openApp,
  }) => {
    const page = await openApp({ linkPath: `/c/${REVOKED_CODE}` });

    await expect(getCheckResult(page)).toHaveText('No record');
    await expect(getText(page, 'This certificate is no longer valid')).toBeVisible();
  });

  test('a link cannot supply the serial to compare', async ({ openApp }) => {
    const { code, serial } = VERIFIED_WATCH;

    const page = await openApp({ linkPath: `/c/${code}?serial=${serial}` });

    await expect(getField(page, 'Serial number')).toBeEmpty();
    await expect(getText(page, 'The serial matches this certificate')).toBeHidden();
  });

  test('Back from a certificate link opens Check', async ({ openApp }) => {
    const page = await openApp({ linkPath: `/c/${STOLEN_WATCH.code}` });
    await expect(getCheckResult(page)).toHaveText('Reported stolen');

    await pressButton(page, 'Back');

    await expect(getButton(page, 'Check for free')).toBeVisible();
  });
});
