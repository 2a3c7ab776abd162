import { fireEvent, screen } from '@testing-library/react-native';
import type { LedgerEvent } from '@/app/api/schema';
import { getRequests, stubNetworkError, stubResponse } from '../support/apiStub';
import { buildLedgerEntry, buildPage } from '../support/factories';
import { getLatestSocket } from '../support/FakeWebSocket';
import { advanceTime, dispatchEvent, fillField, pressControls } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { stubSampleResponses } from '../support/sampleResponses';

const SEARCH_LABEL = 'Brand, model or serial';

function emitEvent(event: LedgerEvent) {
  return dispatchEvent(() => getLatestSocket().emitEvents([event]));
}

beforeEach(async () => {
  stubSampleResponses();
  await renderApp();
  await pressControls('Ledger', 'Brand', 'Omega, 1');
});

test('an event does not restore a list whose refetch failed', async () => {
  stubNetworkError('GET /ledger');
  await emitEvent({ type: 'resync' });

  await emitEvent({ type: 'closed', entry: buildLedgerEntry({ id: 'theft-2' }) });

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test.each([
  ['Omega', 1],
  ['Rolex', 0],
])('a new %s report refetches the Omega list %i times', async (brand, expectedCount) => {
  const initialCount = getRequests('GET /ledger').length;

  await emitEvent({ type: 'reported', entry: buildLedgerEntry({ id: 'theft-2', brand }) });
  await advanceTime(2_000);

  expect(getRequests('GET /ledger')).toHaveLength(initialCount + expectedCount);
});

test('a search for a serial with a Cyrillic letter names the letter', async () => {
  stubResponse('GET /ledger', buildPage());
  await fillField(SEARCH_LABEL, 'К512348');

  await dispatchEvent(() => fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing'));

  expect(screen.getByText(/can’t contain “К”/)).toBeOnTheScreen();
});
