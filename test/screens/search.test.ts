import { fireEvent, screen } from '@testing-library/react-native';
import * as textUtils from '@/app/utils/text';
import { getRequests } from '../support/apiStub';
import { advanceTime, flushUpdates, pressControls } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { stubSampleResponses } from '../support/sampleResponses';

const KEYSTROKE_INTERVAL_MS = 100;

// Every list row computes the initials for its avatar when it renders.
const getInitialsSpy = jest.spyOn(textUtils, 'getInitials');

async function typeText(label: string, text: string): Promise<void> {
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length));
    await advanceTime(KEYSTROKE_INTERVAL_MS);
  }
}

beforeEach(async () => {
  stubSampleResponses();
  await renderApp();
});

test.each([
  ['Search by name', 'See all verified businesses'],
  ['Brand, model or serial', 'Ledger'],
  ['Search brands', 'Brand: not chosen'],
])('typing in "%s" does not re-render the list rows', async (label, openingControl) => {
  getInitialsSpy.mockClear();
  await pressControls(openingControl);
  const rowRenderCount = getInitialsSpy.mock.calls.length;

  await typeText(label, 'harb');

  expect(rowRenderCount).toBeGreaterThan(0);
  expect(getInitialsSpy).toHaveBeenCalledTimes(rowRenderCount);
});

test('the directory is searched once, when typing pauses', async () => {
  await pressControls('See all verified businesses');
  const earlierRequestCount = getRequests('GET /directory').length;

  await typeText('Search by name', 'harb');
  await flushUpdates();

  expect(getRequests('GET /directory').slice(earlierRequestCount)).toMatchObject([
    { query: { q: 'harb' } },
  ]);
});
