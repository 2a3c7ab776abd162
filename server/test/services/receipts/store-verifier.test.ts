import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test } from 'vitest';
import { loadDevConfig } from '../../../dev/config.js';
import type { Variables } from '../../../src/config.js';
import { createStoreReceiptVerifier } from '../../../src/services/receipts/store-verifier.js';
import {
  APP_ID,
  createCertificateChain,
  createGooglePlayKeys,
  EXPECTED_PURCHASE,
  signAppStoreReceipt,
  signGooglePlayReceipt,
} from '../../support/store-receipts.js';

const chain = await createCertificateChain();
const { publicKey, privateKey } = createGooglePlayKeys();
const genuineReceipts = [
  ['App Store', signAppStoreReceipt(chain)],
  ['Google Play', signGooglePlayReceipt(privateKey)],
];

function createVerifier(variables: Variables = {}) {
  const config = loadDevConfig({
    IOS_BUNDLE_ID: APP_ID,
    ANDROID_PACKAGE_NAME: APP_ID,
    ...variables,
  });
  return createStoreReceiptVerifier(config, pino({ enabled: false }));
}

async function createConfiguredVerifier() {
  const directory = await mkdtemp(path.join(tmpdir(), 'lugmark-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const certificatePath = path.join(directory, 'root.cer');
  await writeFile(certificatePath, Buffer.from(chain.root.certificate.rawData));

  return createVerifier({
    APP_STORE_ROOT_CERTIFICATE_PATH: certificatePath,
    GOOGLE_PLAY_PUBLIC_KEY: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
  });
}

describe('the production receipt verifier', () => {
  test.each(genuineReceipts)('accepts a genuine %s receipt', async (_storeName, receipt) => {
    const verifier = await createConfiguredVerifier();

    expect(verifier.verifyReceipt(receipt, EXPECTED_PURCHASE)).not.toBeNull();
  });

  test.each(genuineReceipts)(
    'refuses %s receipts without that store’s key',
    async (_storeName, receipt) => {
      const verifier = await createVerifier();

      expect(verifier.verifyReceipt(receipt, EXPECTED_PURCHASE)).toBeNull();
    },
  );

  test.each(['dev-approved:1', '', '{', '{}', 'a.b.c'])(
    'refuses the receipt %j',
    async (receipt) => {
      const verifier = await createConfiguredVerifier();

      expect(verifier.verifyReceipt(receipt, EXPECTED_PURCHASE)).toBeNull();
    },
  );

  test.each(['APP_STORE_ROOT_CERTIFICATE_PATH', 'GOOGLE_PLAY_PUBLIC_KEY'])(
    'names an invalid %s at startup',
    async (variableName) => {
      await expect(createVerifier({ [variableName]: 'invalid' })).rejects.toThrow(variableName);
    },
  );
});
