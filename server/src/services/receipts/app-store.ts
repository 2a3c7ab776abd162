import { verify, X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { z } from 'zod';
import { assertReceipt, type ExpectedPurchase, type VerifiedPurchase } from './verifier.js';

// Apple's root also signs developers' certificates. These extensions mark the receipt-signing chain.
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

export interface AppStoreSettings {
  rootCertificate: X509Certificate;
  bundleId: string;
  environment: string;
}

const certificateSchema = z
  .string()
  .transform((base64) => new X509Certificate(Buffer.from(base64, 'base64')));
const headerSchema = z.object({
  alg: z.literal('ES256'),
  x5c: z.tuple([certificateSchema, certificateSchema, certificateSchema]),
});
const transactionSchema = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  appAccountToken: z.string(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

function decodeSegment(segment: string): unknown {
  return JSON.parse(Buffer.from(segment, 'base64url').toString());
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const { extensions = [] } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions.some((extension) => extension.extnID === oid);
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate: X509Certificate, time: number): boolean {
  return Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);
}

/** Verifies a StoreKit 2 signed transaction (a JWS), or throws. */
export function verifyAppStoreReceipt(
  receipt: string,
  expected: ExpectedPurchase,
  { rootCertificate, bundleId, environment }: AppStoreSettings,
): VerifiedPurchase {
  const [header, payload, signature] = z
    .tuple([z.string(), z.string(), z.string()])
    .parse(receipt.split('.'));
  // The receipt's own root is ignored: the chain must end at the configured one.
  const [leaf, intermediate] = headerSchema.parse(decodeSegment(header)).x5c;
  assertReceipt(
    isIssuedBy(intermediate, rootCertificate),
    'intermediate is not issued by the root',
  );
  assertReceipt(isIssuedBy(leaf, intermediate), 'leaf is not issued by the intermediate');
  assertReceipt(
    hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID),
    'intermediate lacks its OID',
  );
  assertReceipt(hasExtension(leaf, LEAF_EXTENSION_OID), 'leaf lacks its OID');

  const isSignatureValid = verify(
    'sha256',
    Buffer.from(`${header}.${payload}`),
    { key: leaf.publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  assertReceipt(isSignatureValid, 'signature is invalid');

  const transaction = transactionSchema.parse(decodeSegment(payload));
  const chain = [leaf, intermediate, rootCertificate];
  assertReceipt(
    chain.every((certificate) => isValidAt(certificate, transaction.signedDate)),
    'a certificate is not valid at signedDate',
  );
  assertReceipt(transaction.bundleId === bundleId, 'bundleId differs');
  assertReceipt(transaction.environment === environment, 'environment differs');
  assertReceipt(transaction.productId === expected.productId, 'productId differs');
  assertReceipt(
    transaction.appAccountToken.toLowerCase() === expected.targetId,
    'appAccountToken differs from targetId',
  );
  assertReceipt(transaction.revocationDate === undefined, 'revocationDate is set');
  return { transactionId: `app_store:${transaction.transactionId}` };
}
