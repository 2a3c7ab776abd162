import 'reflect-metadata';
import { generateKeyPairSync, KeyObject, sign, webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

export const APP_ID = 'test.lugmark';
export const EXPECTED_PURCHASE = {
  productId: 'watch_registration',
  targetId: '7b1e4a52-9c3d-4f6e-8a0b-2d5c7e9f1a3b',
};

interface Signer {
  certificate: x509.X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

interface CertificateOptions {
  issuer?: Signer;
  isAuthority?: boolean;
  extensionOid?: string;
  notAfter?: Date;
}

type ChainLevel = 'leaf' | 'intermediate' | 'root';
type CertificateChain = Record<ChainLevel, Signer>;

async function createSigner(name: string, options: CertificateOptions = {}): Promise<Signer> {
  const { issuer, isAuthority = true, extensionOid, notAfter = new Date('2022-01-01') } = options;
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const extensions: x509.Extension[] = [new x509.BasicConstraintsExtension(isAuthority)];
  if (extensionOid) extensions.push(new x509.Extension(extensionOid, false, ASN1_NULL));

  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { certificate, privateKey };
}

/** Generates a chain of the App Store's shape, valid in 2020 and 2021. */
export async function createCertificateChain(
  options: Partial<Record<ChainLevel, CertificateOptions>> = {},
): Promise<CertificateChain> {
  const root = await createSigner('Test Root', options.root);
  const intermediate = await createSigner('Test Intermediate', {
    issuer: root,
    extensionOid: '1.2.840.113635.100.6.2.1',
    ...options.intermediate,
  });
  const leaf = await createSigner('Test Leaf', {
    issuer: intermediate,
    isAuthority: false,
    extensionOid: '1.2.840.113635.100.6.11.1',
    ...options.leaf,
  });
  return { leaf, intermediate, root };
}

function encodeSegment(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function signAppStoreReceipt(
  { leaf, intermediate, root }: CertificateChain,
  transactionFields: object = {},
  headerFields: object = {},
) {
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const header = encodeSegment({ alg: 'ES256', x5c, ...headerFields });
  const payload = encodeSegment({
    transactionId: '2000000001',
    bundleId: APP_ID,
    environment: 'Production',
    productId: EXPECTED_PURCHASE.productId,
    appAccountToken: EXPECTED_PURCHASE.targetId,
    signedDate: Date.parse('2021-06-01'),
    ...transactionFields,
  });
  const signature = sign('sha256', Buffer.from(`${header}.${payload}`), {
    key: KeyObject.from(leaf.privateKey),
    dsaEncoding: 'ieee-p1363',
  });
  return `${header}.${payload}.${signature.toString('base64url')}`;
}

export function createGooglePlayKeys() {
  return generateKeyPairSync('rsa', { modulusLength: 2048 });
}

export function signGooglePlayReceipt(privateKey: KeyObject, purchaseFields: object = {}) {
  const purchase = {
    purchaseToken: 'token-1',
    packageName: APP_ID,
    productId: EXPECTED_PURCHASE.productId,
    purchaseState: 0,
    obfuscatedProfileId: EXPECTED_PURCHASE.targetId,
    ...purchaseFields,
  };
  // The indentation makes a verifier fail that serializes the purchase again.
  const originalJson = JSON.stringify(purchase, null, 1);
  const signature = sign('sha1', Buffer.from(originalJson), privateKey).toString('base64');
  return JSON.stringify({ originalJson, signature });
}
