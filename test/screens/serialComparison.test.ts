import { screen } from '@testing-library/react-native';
import { storedCheckHistory } from '@/app/storage/checkHistory';
import { stubResponse } from '../support/apiStub';
import { changeConnectivity } from '../support/device';
import {
  buildCertificateResult,
  buildStolenResult,
  CERTIFICATE_CODE,
  CERTIFICATE_URL,
} from '../support/factories';
import { fillField, pressControls } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const COMPARED_SERIAL = '55512348';

beforeEach(async () => {
  stubResponse('GET /check', buildCertificateResult());
  await renderApp({ initialUrl: CERTIFICATE_URL });
  await fillField('Serial number', COMPARED_SERIAL);
});

test('the typed serial is kept while the check is refetched', async () => {
  await changeConnectivity({ isOnline: false });
  await changeConnectivity({ isOnline: true });

  expect(screen.getByDisplayValue(COMPARED_SERIAL)).toBeOnTheScreen();
});

test('the history records the compared serial', async () => {
  const query = { brand: 'Omega', serialMasked: '55••••48', code: CERTIFICATE_CODE };
  stubResponse('GET /check', buildStolenResult({ query, isSerialMatch: false }));

  await pressControls('Compare');

  const [newestEntry] = await storedCheckHistory.readValue();
  expect(newestEntry).toMatchObject({ brand: 'Omega', serial: COMPARED_SERIAL });
});
