import { createPublicKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Logger } from 'pino';
import type { Config } from '../../config.js';
import { StartupError } from '../../utils/startup-error.js';
import { verifyAppStoreReceipt, type AppStoreSettings } from './app-store.js';
import { verifyGooglePlayReceipt, type GooglePlaySettings } from './google-play.js';
import { assertReceipt, ReceiptError, type ReceiptVerifier } from './verifier.js';

async function loadAppStoreSettings(config: Config): Promise<AppStoreSettings | null> {
  if (config.APP_STORE_ROOT_CERTIFICATE_PATH === undefined) return null;
  try {
    const rootCertificate = new X509Certificate(
      await readFile(config.APP_STORE_ROOT_CERTIFICATE_PATH),
    );
    return {
      rootCertificate,
      bundleId: config.IOS_BUNDLE_ID,
      environment: config.APP_STORE_ENVIRONMENT,
    };
  } catch {
    throw new StartupError('APP_STORE_ROOT_CERTIFICATE_PATH is not a readable X.509 certificate.');
  }
}

function loadGooglePlaySettings(config: Config): GooglePlaySettings | null {
  if (config.GOOGLE_PLAY_PUBLIC_KEY === undefined) return null;
  try {
    const key = Buffer.from(config.GOOGLE_PLAY_PUBLIC_KEY, 'base64');
    return {
      publicKey: createPublicKey({ key, format: 'der', type: 'spki' }),
      packageName: config.ANDROID_PACKAGE_NAME,
    };
  } catch {
    throw new StartupError('GOOGLE_PLAY_PUBLIC_KEY is not a base64 RSA public key.');
  }
}

/** Verifies receipts offline. It refuses every receipt of a store that is not configured. */
export async function createStoreReceiptVerifier(
  config: Config,
  logger: Logger,
): Promise<ReceiptVerifier> {
  const appStoreSettings = await loadAppStoreSettings(config);
  const googlePlaySettings = loadGooglePlaySettings(config);
  return {
    verifyReceipt(receipt, expected) {
      try {
        // A Google Play receipt is a JSON object. An App Store receipt is a JWS.
        if (receipt.startsWith('{')) {
          assertReceipt(googlePlaySettings !== null, 'GOOGLE_PLAY_PUBLIC_KEY is not set');
          return verifyGooglePlayReceipt(receipt, expected, googlePlaySettings);
        }
        assertReceipt(appStoreSettings !== null, 'APP_STORE_ROOT_CERTIFICATE_PATH is not set');
        return verifyAppStoreReceipt(receipt, expected, appStoreSettings);
      } catch (error) {
        logger.warn(
          { reason: error instanceof ReceiptError ? error.message : 'receipt is malformed' },
          'receipt refused',
        );
        return null;
      }
    },
  };
}
