import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import type { Services } from '@/app/services/types';
import { getRequests, stubResponse } from '../support/apiStub';
import {
  buildDraftWatch,
  buildImage,
  buildUser,
  CERTIFICATE_CODE,
  CERTIFICATE_URL,
} from '../support/factories';
import { flushUpdates, pressControls } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { stubSampleResponses } from '../support/sampleResponses';

jest.mock('expo-camera', () => ({ CameraView: () => null, useCameraPermissions: jest.fn() }));

let services: Services;

beforeEach(async () => {
  stubSampleResponses(buildDraftWatch());
  services = await renderApp({ user: buildUser() });
});

async function openScanner(permission: { granted: boolean }): Promise<void> {
  (useCameraPermissions as jest.Mock).mockReturnValue([permission, jest.fn(), jest.fn()]);
  await pressControls('Scan');
}

describe('the scanner without camera access', () => {
  beforeEach(() => openScanner({ granted: false }));

  test('explains that access is off', () => {
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  test('links to the settings', async () => {
    await pressControls('Open Settings');

    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });

  test('offers manual entry of the code', async () => {
    await pressControls('Enter the code instead');

    expect(screen.getByLabelText('Certificate code')).toBeOnTheScreen();
  });
});

describe('the scanner with camera access', () => {
  async function emitCameraEvent(eventName: string, event?: { data: string }): Promise<void> {
    fireEvent(screen.UNSAFE_getByType(CameraView), eventName, event);
    await flushUpdates();
  }

  beforeEach(() => openScanner({ granted: true }));

  test('checks the code of a certificate link', async () => {
    await emitCameraEvent('barcodeScanned', { data: CERTIFICATE_URL });

    expect(getRequests('GET /check')).toMatchObject([{ query: { code: CERTIFICATE_CODE } }]);
  });

  test('refuses a link to another host', async () => {
    await emitCameraEvent('barcodeScanned', { data: `https://other.test/c/${CERTIFICATE_CODE}` });

    expect(screen.getByText('That isn’t a Lugmark certificate')).toBeOnTheScreen();
  });

  test('explains a camera that fails to start', async () => {
    await emitCameraEvent('mountError');

    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  });
});

describe('adding a proof photo', () => {
  beforeEach(() =>
    pressControls(
      'My Watches',
      'Seamaster',
      'Continue registration',
      'Save and continue',
      'Add receipt',
    ),
  );

  test.each([
    ['Choose from library', 'Photo access is off'],
    ['Take a photo', 'Camera access is off'],
  ])('"%s" without permission shows "%s" in place of the picker', async (source, expectedTitle) => {
    jest.mocked(services.photos.requestPermission).mockResolvedValue(false);

    await pressControls(source);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(services.photos.pickPhoto).not.toHaveBeenCalled();
  });

  test('links to the settings without permission', async () => {
    jest.mocked(services.photos.requestPermission).mockResolvedValue(false);

    await pressControls('Choose from library', 'Open Settings');

    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });

  test('uploads the picked photo with permission', async () => {
    stubResponse('POST /watches/watch-1/proofs', buildImage(), 201);

    await pressControls('Choose from library');

    expect(getRequests('POST /watches/watch-1/proofs')).toHaveLength(1);
  });
});

describe('turning on stolen alerts', () => {
  test('leaves them off and explains why without permission', async () => {
    jest.mocked(services.notifications.requestPermission).mockResolvedValue(false);

    await pressControls('Profile', 'Stolen alerts');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(getRequests('PATCH /me')).toEqual([]);
  });

  test('registers the push token with permission', async () => {
    stubResponse('PATCH /me', buildUser({ pushOptIn: true }));
    stubResponse('PUT /me/push-token', '', 204);

    await pressControls('Profile', 'Stolen alerts');

    expect(getRequests('PUT /me/push-token')).toMatchObject([{ body: { token: 'push-token' } }]);
  });
});
