import path from 'node:path';
import { createServerClient } from '../../server/test/support/client.js';
import { checkCode } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { OUTPUT_DIRECTORY, runSteps, type Step } from './scene.js';

const STEPS_BY_DOCUMENT: Record<string, Step[]> = {
  certificate: [{ tab: 'My Watches' }, /Seamaster/, 'Print / PDF'],
  'theft-record': [{ tab: 'My Watches' }, /Submariner/, /^PDF for police/],
  'check-record': [(page) => checkCode(page, 'R4TW8NB2XC'), 'Share this check'],
};

for (const [name, steps] of Object.entries(STEPS_BY_DOCUMENT)) {
  test(`PDF: ${name}`, async ({ openApp }) => {
    const page = await openApp({ account: 'owner' });
    await runSteps(page, steps);
    const [documentPage] = await Promise.all([
      page.waitForEvent('popup'),
      runSteps(page, ['Print']),
    ]);
    await documentPage.getByRole('heading', { level: 1 }).waitFor();
    await documentPage.pdf({
      path: path.join(OUTPUT_DIRECTORY, 'documents', `${name}.pdf`),
      preferCSSPageSize: true,
    });
  });
}

test('web pages of shared links', async ({ page, server }) => {
  const client = createServerClient(server);
  const { body: directory } = await client.get('/directory');
  const pathsByName = {
    registered: '/c/K7MQ4XH9TD',
    stolen: '/c/R4TW8NB2XC',
    revoked: '/c/V9DX2PM6WE',
    business: `/b/${directory.items[0].id}`,
  };
  for (const [name, pagePath] of Object.entries(pathsByName)) {
    const response = await client.get(pagePath);
    await page.setContent(response.text);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'pages', `${name}.png`) });
  }
});
