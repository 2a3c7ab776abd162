import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { buildUser } from '../support/factories';
import { dispatchEvent, fillField, pressControls } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { stubSampleResponses } from '../support/sampleResponses';

function pressBackButton(): Promise<void> {
  return dispatchEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(async () => {
  stubSampleResponses();
  await renderApp({ user: buildUser() });
});

describe('with a sheet open, the back button', () => {
  beforeEach(() => pressControls('See all verified businesses', 'Filters'));

  test('closes the sheet and keeps the screen', async () => {
    await pressBackButton();

    expect(screen.queryByText('Show businesses')).toBeNull();
    expect(screen.getByText('How we verify')).toBeOnTheScreen();
  });

  test('closes the screen on the second press', async () => {
    await pressBackButton();
    await pressBackButton();

    expect(screen.getByText('Check for free')).toBeOnTheScreen();
  });

  test('closes only the upper of two sheets', async () => {
    await pressControls('Deals in: not chosen');

    await pressBackButton();

    expect(screen.getByText('Show businesses')).toBeOnTheScreen();
  });
});

describe('after the back button on an edited form', () => {
  beforeEach(async () => {
    await pressControls('My Watches', 'Add a watch');
    await fillField('Model', 'Speedmaster');
    await pressBackButton();
  });

  test('Cancel keeps the edits', async () => {
    await pressControls('Cancel');

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Speedmaster');
  });

  test('Discard closes the form', async () => {
    await pressControls('Discard');

    expect(screen.getByText('My watches')).toBeOnTheScreen();
  });
});
