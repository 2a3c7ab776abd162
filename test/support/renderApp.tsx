import { render } from '@testing-library/react-native';
import type { User } from '@/app/api/schema';
import { App } from '@/app/App';
import type { Services } from '@/app/services/types';
import { stubDefaultResponses } from './apiStub';
import { setInitialConnectivity, setInitialUrl } from './device';
import { buildBrand, buildPage } from './factories';
import { createFakeServices, createFakeSessionStorage } from './fakeServices';
import { flushUpdates } from './interactions';

export const SESSION_TOKEN = 'session-token';

interface RenderOptions {
  /** The user of the stored session. Without one, the app starts for a visitor. */
  user?: User;
  services?: Partial<Services>;
  isOnline?: boolean;
  /** The link that launches the app. */
  initialUrl?: string;
  initialUrlDelayMs?: number;
}

/** Starts the whole app and waits for its first requests. Returns the services that it uses. */
export async function renderApp({
  user,
  services: overrides,
  isOnline = true,
  initialUrl,
  initialUrlDelayMs = 0,
}: RenderOptions = {}): Promise<Services> {
  const storedSession = user ? JSON.stringify({ token: SESSION_TOKEN, user }) : null;
  const services = {
    ...createFakeServices(),
    sessionStorage: createFakeSessionStorage(storedSession),
    ...overrides,
  };
  stubDefaultResponses({
    'GET /me': user,
    'GET /brands': buildPage(buildBrand()),
    'GET /directory': buildPage(),
    'GET /businesses': buildPage(),
  });
  setInitialConnectivity(isOnline);
  setInitialUrl(initialUrl ?? null, initialUrlDelayMs);
  render(<App services={services} />);
  await flushUpdates();
  return services;
}
