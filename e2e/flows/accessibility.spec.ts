import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { checkCode, getButton, pressButton, selectTab } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { submitSignIn } from '../support/flows.js';
import { REVOKED_CODE, STOLEN_WATCH, VERIFIED_WATCH } from '../support/sampleData.js';

/** Waits for `readyButton`, which only the loaded screen has. A finding does not stop the test. */
async function auditScreen(page: Page, screenName: string, readyButton: string | RegExp) {
  await getButton(page, readyButton).waitFor();
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, screenName).toEqual([]);
}

test('the check and directory screens have no serious axe-core finding', async ({ openApp }) => {
  const page = await openApp();
  await auditScreen(page, 'Check', /Atelier Keller/);

  for (const code of [VERIFIED_WATCH.code, STOLEN_WATCH.code, REVOKED_CODE]) {
    await checkCode(page, code);
    await auditScreen(page, `Result of ${code}`, 'Check another watch');
    await pressButton(page, 'Check another watch');
  }
  await pressButton(page, 'See all verified businesses');
  await auditScreen(page, 'Directory', 'Follow Atelier Keller');
  await pressButton(page, /^Atelier Keller/);
  await auditScreen(page, 'Business profile', /^Options for story/);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the tabs of a member have no serious axe-core finding in the ${colorScheme} theme`, async ({
    openApp,
  }) => {
    const page = await openApp({ account: 'owner', colorScheme });

    await selectTab(page, 'Ledger');
    await auditScreen(page, 'Ledger', /Royal Oak/);
    await selectTab(page, 'Community');
    await auditScreen(page, 'Forum', /^Is this dial/);
    await selectTab(page, 'Profile');
    await auditScreen(page, 'Profile', 'Sign out');
    await selectTab(page, 'My Watches');
    await auditScreen(page, 'My Watches', VERIFIED_WATCH.name);
    await pressButton(page, VERIFIED_WATCH.name);
    await auditScreen(page, 'Watch detail', 'Show full serial');
  });
}

test('the sign-in and watch forms have no serious axe-core finding', async ({ openApp }) => {
  const page = await openApp();
  await selectTab(page, 'My Watches');

  await pressButton(page, 'Add a watch');
  await auditScreen(page, 'Sign in', 'Forgot password?');
  await submitSignIn(page, 'member');
  await auditScreen(page, 'Add a watch', 'Save and continue');
});
