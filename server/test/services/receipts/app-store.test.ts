import { randomUUID, X509Certificate } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { verifyAppStoreReceipt } from '../../../src/services/receipts/app-store.js';
import {
  APP_ID,
  createCertificateChain,
  EXPECTED_PURCHASE,
  signAppStoreReceipt,
} from '../../support/store-receipts.js';

const trustedChain = await createCertificateChain();
const foreignChain = await createCertificateChain();

function verifyReceipt(receipt: string, { root } = trustedChain) {
  return verifyAppStoreReceipt(receipt, EXPECTED_PURCHASE, {
    rootCertificate: new X509Certificate(root.certificate.toString('pem')),
    bundleId: APP_ID,
    environment: 'Production',
  });
}

describe('the transaction', () => {
  test('is accepted with certificates that were valid at signedDate', () => {
    const receipt = signAppStoreReceipt(trustedChain);

    expect(verifyReceipt(receipt)).toEqual({ transactionId: 'app_store:2000000001' });
  });

  test('is accepted with the target id in upper case', () => {
    const appAccountToken = EXPECTED_PURCHASE.targetId.toUpperCase();
    const receipt = signAppStoreReceipt(trustedChain, { appAccountToken });

    expect(() => verifyReceipt(receipt)).not.toThrow();
  });

  test.each([
    ['another app', 'bundleId', 'test.other'],
    ['the sandbox', 'environment', 'Sandbox'],
    ['another product', 'productId', 'listing_12_months'],
    ['another target', 'appAccountToken', randomUUID()],
    ['no target', 'appAccountToken', undefined],
    ['a refunded purchase', 'revocationDate', Date.parse('2021-06-01')],
    ['a date before its certificates', 'signedDate', Date.parse('2019-06-01')],
  ])('is refused for %s', (_description, fieldName, value) => {
    const receipt = signAppStoreReceipt(trustedChain, { [fieldName]: value });

    expect(() => verifyReceipt(receipt)).toThrow(fieldName);
  });
});

describe('the signature', () => {
  test('does not cover a changed payload', () => {
    const [header, , signature] = signAppStoreReceipt(trustedChain).split('.');
    const [, payload] = signAppStoreReceipt(trustedChain, { transactionId: '2' }).split('.');

    expect(() => verifyReceipt(`${header}.${payload}.${signature}`)).toThrow('signature');
  });

  test('must use ES256', () => {
    const receipt = signAppStoreReceipt(trustedChain, {}, { alg: 'none' });

    expect(() => verifyReceipt(receipt)).toThrow('ES256');
  });
});

describe('the certificate chain', () => {
  test('must end at the configured root, not at the receipt’s own', () => {
    const receipt = signAppStoreReceipt(foreignChain);

    expect(() => verifyReceipt(receipt)).toThrow('not issued by the root');
  });

  test('must have a leaf that the intermediate issued', () => {
    const receipt = signAppStoreReceipt({ ...trustedChain, leaf: foreignChain.leaf });

    expect(() => verifyReceipt(receipt)).toThrow('not issued by the intermediate');
  });

  test.each([
    ['leaf', 'lacks its OID', { extensionOid: undefined }, 'leaf lacks'],
    ['intermediate', 'lacks its OID', { extensionOid: undefined }, 'intermediate lacks'],
    ['intermediate', 'is no authority', { isAuthority: false }, 'not issued'],
    ['leaf', 'had expired', { notAfter: new Date('2021-01-01') }, 'signedDate'],
    ['intermediate', 'had expired', { notAfter: new Date('2021-01-01') }, 'signedDate'],
    ['root', 'had expired', { notAfter: new Date('2021-01-01') }, 'signedDate'],
  ])('is refused when the %s %s', async (level, _description, options, expectedMessage) => {
    const chain = await createCertificateChain({ [level]: options });

    expect(() => verifyReceipt(signAppStoreReceipt(chain), chain)).toThrow(expectedMessage);
  });
});
