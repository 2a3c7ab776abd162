import { screen } from '@testing-library/react-native';
import { stubError, stubResponse } from '../support/apiStub';
import { buildUser, buildVerifiedWatch } from '../support/factories';
import { pressControls } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { stubSampleResponses } from '../support/sampleResponses';

const watch = buildVerifiedWatch({ status: 'recovered' });

beforeEach(async () => {
  stubSampleResponses(watch);
  await renderApp({ user: buildUser() });
  await pressControls('My Watches', watch.model);
});

test('a recovered watch can be reported stolen again', async () => {
  await pressControls('Report stolen again');

  expect(screen.getByText('Report this watch stolen?')).toBeOnTheScreen();
});

test('a refused action shows the current status of the watch', async () => {
  stubError('POST /watches/watch-1/confirm-recovery', 409, 'invalid_transition');
  stubResponse('GET /watches/watch-1', buildVerifiedWatch());

  await pressControls('Confirm recovery');

  expect(screen.getByText('Report stolen')).toBeOnTheScreen();
});
