import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { verifyGooglePlayReceipt } from '../../../src/services/receipts/google-play.js';
import {
  APP_ID,
  createGooglePlayKeys,
  EXPECTED_PURCHASE,
  signGooglePlayReceipt,
} from '../../support/store-receipts.js';

const { publicKey, privateKey } = createGooglePlayKeys();

function verifyReceipt(receipt: string) {
  return verifyGooglePlayReceipt(receipt, EXPECTED_PURCHASE, { publicKey, packageName: APP_ID });
}

describe('a Google Play purchase', () => {
  test('is identified by its purchase token, and needs no order id', () => {
    const receipt = signGooglePlayReceipt(privateKey);

    expect(verifyReceipt(receipt)).toEqual({ transactionId: 'google_play:token-1' });
  });

  test.each([
    ['another app', 'packageName', 'test.other'],
    ['another product', 'productId', 'listing_12_months'],
    ['a pending payment', 'purchaseState', 4],
    ['another target', 'obfuscatedProfileId', randomUUID()],
    ['no target', 'obfuscatedProfileId', undefined],
  ])('is refused for %s', (_description, fieldName, value) => {
    const receipt = signGooglePlayReceipt(privateKey, { [fieldName]: value });

    expect(() => verifyReceipt(receipt)).toThrow(fieldName);
  });

  test('is refused when another key signed it', () => {
    const receipt = signGooglePlayReceipt(createGooglePlayKeys().privateKey);

    expect(() => verifyReceipt(receipt)).toThrow('signature');
  });

  test('is refused when it was changed after signing', () => {
    const receipt = signGooglePlayReceipt(privateKey).replace('token-1', 'token-2');

    expect(() => verifyReceipt(receipt)).toThrow('signature');
  });
});
