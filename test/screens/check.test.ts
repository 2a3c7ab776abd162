import { fireEvent, screen } from '@testing-library/react-native';
import { getRequests, stubError, stubResponse, stubTimeout } from '../support/apiStub';
import { changeAppState, changeConnectivity } from '../support/device';
import {
  buildCertificateResult,
  buildLedgerEntry,
  buildNoRecordResult,
  buildRegisteredResult,
  buildStolenResult,
  CERTIFICATE,
  CERTIFICATE_CODE,
  CERTIFICATE_URL,
  MASKED_SERIAL,
  SERIAL,
} from '../support/factories';
import { getLatestSocket } from '../support/FakeWebSocket';
import {
  advanceTime,
  checkSerial,
  dispatchEvent,
  fillField,
  flushUpdates,
  pressControls,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const ANY_RESULT = /^(Registered, not reported|Reported stolen|No record)$/;

beforeEach(() => stubResponse('GET /check', buildRegisteredResult()));

describe('the form', () => {
  beforeEach(() => renderApp());

  test('names each missing field', async () => {
    await pressControls('Check for free');

    expect(screen.getByText('Choose the brand.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the serial number.')).toBeOnTheScreen();
  });

  test('does not send an invalid serial', async () => {
    await checkSerial('5123?8');

    expect(screen.getByText(/can’t contain “\?”/)).toBeOnTheScreen();
    expect(getRequests('GET /check')).toEqual([]);
  });

  test('sends the brand and the serial as typed', async () => {
    await checkSerial('ab-12 34cd');

    expect(getRequests('GET /check')).toMatchObject([
      { query: { brand: 'Omega', serial: 'ab-12 34cd' } },
    ]);
  });

  test('sends the code of a certificate link on the return key', async () => {
    await pressControls('Certificate');
    await fillField('Certificate code', CERTIFICATE_URL);

    fireEvent(screen.getByLabelText('Certificate code'), 'submitEditing');
    await flushUpdates();

    expect(getRequests('GET /check')).toMatchObject([{ query: { code: CERTIFICATE_CODE } }]);
  });

  test('lists an earlier check with its masked serial and without its result', async () => {
    await checkSerial(SERIAL);

    await pressControls('Check another watch');

    expect(screen.getByText(`Omega ${MASKED_SERIAL}`)).toBeOnTheScreen();
    expect(screen.queryByText(ANY_RESULT)).toBeNull();
  });
});

describe('a serial check', () => {
  beforeEach(() => renderApp());

  test.each([
    ['Registered, not reported', buildRegisteredResult(), MASKED_SERIAL],
    ['Reported stolen', buildStolenResult(), 'London, UK'],
    ['No record', buildNoRecordResult(), 'This is not proof the watch is clean'],
  ])('shows "%s" with its detail', async (title, result, detail) => {
    stubResponse('GET /check', result);

    await checkSerial(SERIAL);

    expect(screen.getByText(ANY_RESULT)).toHaveTextContent(title);
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  test('warns of a similar stolen serial', async () => {
    stubResponse('GET /check', buildNoRecordResult({ hasSimilarStolenSerial: true }));

    await checkSerial(SERIAL);

    expect(screen.getByText('A very similar serial is reported stolen')).toBeOnTheScreen();
  });

  test('runs again under a suggested brand', async () => {
    stubResponse(
      'GET /check',
      buildNoRecordResult({ isBrandUnlisted: true, brandSuggestions: ['Oris'] }),
    );
    await checkSerial(SERIAL);

    await pressControls('Check as Oris');

    expect(getRequests('GET /check').at(-1)?.query).toEqual({ brand: 'Oris', serial: SERIAL });
  });

  test.each([
    [
      'a rate limit',
      /Try again in 2 minutes/,
      () => stubError('GET /check', 429, 'rate_limited', { 'retry-after': '90' }),
    ],
    ['a server error', 'That didn’t load', () => stubError('GET /check', 500, 'internal_error')],
    [
      'rejected input',
      'We couldn’t check that',
      () => stubError('GET /check', 400, 'validation_failed'),
    ],
    [
      'a captive portal page',
      'Needs connection',
      () => stubResponse('GET /check', '<html></html>'),
    ],
    ['a loss of connection', 'Needs connection', () => changeConnectivity({ isOnline: false })],
  ])('explains %s and shows no result', async (_cause, expectedText, causeFailure) => {
    await causeFailure();

    await checkSerial(SERIAL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(ANY_RESULT)).toBeNull();
  });

  test('gives up after 15 seconds', async () => {
    stubTimeout('GET /check');
    await checkSerial(SERIAL);

    await advanceTime(14_000);
    expect(screen.getByText('Checking…')).toBeOnTheScreen();

    await advanceTime(1_000);
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  test('shows the result after Retry', async () => {
    stubError('GET /check', 503, 'service_unavailable');
    await checkSerial(SERIAL);
    stubResponse('GET /check', buildStolenResult());

    await pressControls('Retry');

    expect(screen.getByText('Reported stolen')).toBeOnTheScreen();
  });
});

describe('a "Registered" result on screen', () => {
  async function returnFromBackground(): Promise<void> {
    await changeAppState('background');
    await changeAppState('active');
  }

  beforeEach(async () => {
    await renderApp();
    await checkSerial(SERIAL);
    stubResponse('GET /check', buildStolenResult());
  });

  test('is removed when the phone goes offline', async () => {
    await changeConnectivity({ isOnline: false });

    expect(screen.queryByText(ANY_RESULT)).toBeNull();
  });

  test('is checked again when the app returns to the foreground', async () => {
    await returnFromBackground();

    expect(screen.getByText(ANY_RESULT)).toHaveTextContent('Reported stolen');
  });

  test('is hidden while it is checked again', async () => {
    stubTimeout('GET /check');

    await returnFromBackground();

    expect(screen.queryByText(ANY_RESULT)).toBeNull();
  });

  test('changes when the ledger reports the watch', async () => {
    await dispatchEvent(() =>
      getLatestSocket().emitEvents([{ type: 'reported', entry: buildLedgerEntry() }]),
    );

    expect(screen.getByText(ANY_RESULT)).toHaveTextContent('Reported stolen');
  });
});

describe('a certificate check', () => {
  test('says that a revoked certificate is no longer valid', async () => {
    const certificate = { ...CERTIFICATE, revoked: true };
    stubResponse(
      'GET /check',
      buildCertificateResult({ result: 'no_record', watch: null, certificate }),
    );

    await renderApp({ initialUrl: CERTIFICATE_URL });

    expect(screen.getByText('This certificate is no longer valid')).toBeOnTheScreen();
  });

  test('says that a compared serial belongs to a different watch', async () => {
    stubResponse('GET /check', buildCertificateResult());
    await renderApp({ initialUrl: CERTIFICATE_URL });
    stubResponse(
      'GET /check',
      buildCertificateResult({ result: 'no_record', isSerialMatch: false }),
    );

    await fillField('Serial number', 'ZZ998877');
    await pressControls('Compare');

    expect(screen.getByText('This certificate is for a different watch')).toBeOnTheScreen();
  });
});
