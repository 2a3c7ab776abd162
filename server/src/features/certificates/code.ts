import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { normalizeIdentifier } from '../serials/serial.js';

/** Omits 0, O, 1, I and L, which are easy to confuse. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 10;
const CODE_IN_LINK = /\/c\/([a-z0-9-]+)/i;

export function generateCertificateCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

/** The address that a certificate's QR code holds. */
export function getCertificateUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/c/${code}`;
}

/** Accepts a code in any case, with separators or inside a link, and outputs the bare code. */
export const certificateCodeSchema = z
  .string()
  .overwrite((input) => normalizeIdentifier(CODE_IN_LINK.exec(input)?.[1] ?? input))
  .superRefine((code, context) => {
    const invalidCharacter = [...code].find((character) => !CODE_ALPHABET.includes(character));
    if (code.length !== CODE_LENGTH) {
      context.addIssue(`A certificate code has ${CODE_LENGTH} letters and digits.`);
    } else if (invalidCharacter !== undefined) {
      context.addIssue(`A certificate code never contains “${invalidCharacter}”. Read it again.`);
    }
  })
  .meta({ description: 'A 10-character certificate code, or a certificate link.' });
