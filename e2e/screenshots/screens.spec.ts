import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page, Route } from '@playwright/test';
import { test as appTest } from '../support/fixtures.js';
import { SERVER_ERROR, setOffline } from '../support/network.js';
import { accountScenes } from './accountScenes.js';
import { checkScenes } from './checkScenes.js';
import { communityScenes } from './communityScenes.js';
import { directoryScenes } from './directoryScenes.js';
import { OUTPUT_DIRECTORY, runSteps, type Scene } from './scene.js';
import { watchScenes } from './watchScenes.js';

const SETTLE_DELAY_MS = 900;
const SMALL_VIEWPORT = { width: 320, height: 568 };

type SceneOpener = (scene: Scene, handleDataRequest?: (route: Route) => unknown) => Promise<Page>;

const test = appTest.extend<{ openScene: SceneOpener }>({
  openScene: ({ server, openApp }, provideFixture) =>
    provideFixture(async ({ sql = '', steps, dataPath, ...appOptions }, handleDataRequest) => {
      await server.dependencies.pool.query(sql);
      const page = await openApp(appOptions);
      const devTools = await page.context().newCDPSession(page);
      const insets = appOptions.viewport ? { top: 20 } : { top: 47, bottom: 34 };
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.getByRole('heading').first().waitFor();

      await runSteps(page, steps.slice(0, -1));
      if (handleDataRequest)
        await page.route((url) => dataPath!.test(url.pathname), handleDataRequest);
      await runSteps(page, steps.slice(-1));
      return page;
    }),
});

async function saveScreenshot(page: Page, state: string, { name }: Scene) {
  if (state !== 'loading')
    await page
      .getByRole('progressbar', { name: 'Loading', exact: true })
      .first()
      .waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, state, `${name}.png`) });
}

const scenes = [
  ...checkScenes,
  ...directoryScenes,
  ...accountScenes,
  ...watchScenes,
  ...communityScenes,
];

for (const scene of scenes) {
  test(`${scene.name}: light and dark`, async ({ openScene }) => {
    const page = await openScene(scene);
    await saveScreenshot(page, 'light', scene);
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot(page, 'dark', scene);
  });

  test(`${scene.name}: small phone with long text`, async ({ openScene }) => {
    const sql =
      (await readFile(new URL('longText.sql', import.meta.url), 'utf8')) + (scene.sql ?? '');
    await saveScreenshot(
      await openScene({ ...scene, sql, viewport: SMALL_VIEWPORT }),
      'small',
      scene,
    );
  });
}

for (const scene of scenes.filter(({ dataPath }) => dataPath)) {
  test(`${scene.name}: loading, error and offline`, async ({ openScene }) => {
    const pendingRoutes: Route[] = [];
    let handleRoute = (route: Route): unknown => pendingRoutes.push(route);
    const page = await openScene(scene, (route) => handleRoute(route));
    await saveScreenshot(page, 'loading', scene);

    handleRoute = (route) => route.fulfill(SERVER_ERROR);
    await Promise.all(pendingRoutes.map(handleRoute));
    await saveScreenshot(page, 'error', scene);

    handleRoute = (route) => route.abort();
    await setOffline(page, true);
    await runSteps(page, ['Retry']);
    await saveScreenshot(page, 'offline', scene);
  });
}

for (const scene of scenes.filter(({ isList }) => isList)) {
  test(`${scene.name}: empty`, async ({ openScene }) => {
    const page = await openScene(scene, (route) =>
      route.fulfill({ json: { items: [], nextCursor: null, totalCount: 0 } }),
    );
    await saveScreenshot(page, 'empty', scene);
  });
}
