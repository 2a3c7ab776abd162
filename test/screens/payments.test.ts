import { screen } from '@testing-library/react-native';
import { unavailableBilling, type BillingService } from '@/app/services/billing';
import { getStoredReceipts } from '@/app/storage/pendingReceipts';
import { getRequests, stubNetworkError, stubResponse } from '../support/apiStub';
import { buildDraftWatch, buildPage, buildPayment, buildUser } from '../support/factories';
import { createFakeBilling, PRICE, PURCHASE } from '../support/fakeServices';
import { pressControls } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PAY_LABEL = `Pay ${PRICE}`;
const user = buildUser();
const watch = buildDraftWatch({ status: 'pending_payment' });
const storedReceipts = getStoredReceipts(user.id);

async function openPayment(billing = createFakeBilling('succeeded')): Promise<BillingService> {
  await renderApp({ user, services: { billing } });
  await pressControls('My Watches', 'Pay');
  return billing;
}

beforeEach(() => {
  stubResponse('GET /watches', buildPage(watch));
  stubResponse('GET /watches/watch-1', watch);
  stubResponse('POST /payments', buildPayment(), 201);
});

test('a build without a store says that purchases are unavailable', async () => {
  await openPayment(unavailableBilling);

  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
});

describe('a successful purchase', () => {
  test('leads to "Pending verification"', async () => {
    await openPayment();

    await pressControls(PAY_LABEL);

    expect(screen.getByText('Pending verification')).toBeOnTheScreen();
  });

  test('is finished once the server has recorded it', async () => {
    const billing = await openPayment();

    await pressControls(PAY_LABEL);

    expect(billing.finishPurchase).toHaveBeenCalledWith(PURCHASE.providerRef);
  });

  test('stays stored and unfinished while the server has not recorded it', async () => {
    stubNetworkError('POST /payments');
    const billing = await openPayment();

    await pressControls(PAY_LABEL);

    expect(await storedReceipts.readValue()).toEqual([{ targetId: watch.id, ...PURCHASE }]);
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });
});

describe.each([
  ['failed', /^The payment was declined/],
  ['cancelled', /^You cancelled the payment/],
] as const)('a %s purchase', (status, expectedMessage) => {
  beforeEach(async () => {
    await openPayment(createFakeBilling(status));
    await pressControls(PAY_LABEL);
  });

  test('is explained, with Retry', () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Retry')).toBeEnabled();
  });

  test('is reported to the server', () => {
    expect(getRequests('POST /payments')).toMatchObject([{ body: { targetId: watch.id, status } }]);
  });
});

describe('a stored receipt', () => {
  const receipt = { targetId: watch.id, providerRef: 'transaction-0', receipt: 'earlier-receipt' };

  test('is sent in place of a new purchase', async () => {
    await storedReceipts.updateValue(() => [receipt]);
    const billing = await openPayment();

    await pressControls('Retry');

    expect(getRequests('POST /payments')).toMatchObject([{ body: receipt }]);
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test('is removed once the server has recorded it', async () => {
    await storedReceipts.updateValue(() => [receipt]);
    await openPayment();

    await pressControls('Retry');

    expect(await storedReceipts.readValue()).toEqual([]);
  });

  test('is finished at the next start if its watch is already paid', async () => {
    stubResponse('GET /watches/watch-1', buildDraftWatch({ status: 'pending_review' }));
    await storedReceipts.updateValue(() => [receipt]);

    const { billing } = await renderApp({ user });

    expect(billing.finishPurchase).toHaveBeenCalledWith(receipt.providerRef);
  });

  test('is not sent for another user', async () => {
    await getStoredReceipts('other-user').updateValue(() => [receipt]);
    await openPayment();

    await pressControls(PAY_LABEL);

    expect(getRequests('POST /payments')).toMatchObject([{ body: PURCHASE }]);
  });
});
