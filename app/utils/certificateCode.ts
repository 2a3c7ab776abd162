import { normalizeIdentifier } from './identifier';

const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 10;

const CODE_IN_LINK = /\/c\/([a-z0-9-]+)/i;

/** Accepts lowercase, separators and a pasted link. */
export function normalizeCertificateCode(input: string): string {
  return normalizeIdentifier(CODE_IN_LINK.exec(input)?.[1] ?? input);
}

export function getCertificateCodeError(input: string): string | null {
  const code = normalizeCertificateCode(input);
  if (code === '') return 'Enter the certificate code.';
  if (code.length !== CODE_LENGTH)
    return `A certificate code has ${CODE_LENGTH} letters and digits.`;

  const invalidCharacter = [...code].find((character) => !CODE_ALPHABET.includes(character));
  return invalidCharacter
    ? `A certificate code never contains “${invalidCharacter}”. Read it again.`
    : null;
}

/** Returns the code in a bare code or in one of our own links, and null for any other QR code. */
export function parseScannedCode(data: string, linkOrigins: string[]): string | null {
  const linkPrefixes = ['lugmark://c/', ...linkOrigins.map((origin) => `${origin}/c/`)];
  const isOwnLink = linkPrefixes.some((prefix) => data.toLowerCase().startsWith(prefix));
  if (data.includes('/') && !isOwnLink) return null;

  return getCertificateCodeError(data) === null ? normalizeCertificateCode(data) : null;
}

/** "K7MQ4XH9TD" → "K7MQ4 XH9TD". */
export function formatCertificateCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}
