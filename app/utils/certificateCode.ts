export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 10;

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const CODE_IN_LINK = /\/c\/([a-z0-9-]+)/i;
// Spaces, dots, zero-width and directional marks, and dashes.
const SEPARATORS = /[\s.\u200b-\u2015\u202a-\u202e\u2060-]/g;

/** Accepts lowercase, separators and a pasted link. */
export function normalizeCertificateCode(input: string): string {
  const code = CODE_IN_LINK.exec(input)?.[1] ?? input;
  return code.normalize('NFKC').toUpperCase().replace(SEPARATORS, '');
}

/** Returns the code in a bare code or in one of our own links, and null for any other QR code. */
export function parseScannedCode(data: string, linkOrigins: string[]): string | null {
  const linkPrefixes = ['lugmark://c/', ...linkOrigins.map((origin) => `${origin}/c/`)];
  const isOwnLink = linkPrefixes.some((prefix) => data.toLowerCase().startsWith(prefix));
  if (data.includes('/') && !isOwnLink) return null;

  const code = normalizeCertificateCode(data);
  return CODE_PATTERN.test(code) ? code : null;
}

/** "K7MQ4XH9TD" → "K7MQ4 XH9TD". */
export function formatCertificateCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}
