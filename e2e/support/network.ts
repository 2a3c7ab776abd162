import type { Page, Route } from '@playwright/test';
import { getText } from './actions.js';

type UrlPattern = Parameters<Page['route']>[0];

export const SERVER_ERROR = {
  status: 500,
  json: {
    error: { code: 'internal_error', message: 'Something went wrong on our side. Try again.' },
  },
};

/** Returns once the app has noticed the change. */
export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  await getText(page, 'You’re offline').waitFor({ state: isOffline ? 'visible' : 'hidden' });
}

/** Runs `action`, and returns its request to `url`, which stays pending until the test handles it. */
export async function interceptRequest(
  page: Page,
  url: UrlPattern,
  action: () => Promise<unknown>,
) {
  let resolveRoute: (route: Route) => void;
  const pendingRoute = new Promise<Route>((resolve) => (resolveRoute = resolve));
  await page.route(url, (route) => resolveRoute(route));
  await action();
  return pendingRoute;
}

/** The server handles the next request to `url`, and the app sees a connection failure. */
export function dropNextResponse(page: Page, url: UrlPattern) {
  return page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** The next request to `url` does not reach the server. */
export function dropNextRequest(page: Page, url: UrlPattern) {
  return page.route(url, (route) => route.abort(), { times: 1 });
}
