import { normalizeIdentifier } from '@/app/utils/identifier';
import { createCheckedStringSchema } from './text';

// These patterns give inline errors only. The app sends the serial as typed, and the server
// normalizes it.
const LABEL =
  /^[\s\p{Default_Ignorable_Code_Point}]*((serial\s*(number|no\.?|nr\.?)|serial|no\.|s\/n)(?=[\s:#])[\s:]*)?((n[°º]|№|#)[\s:]*)?/iu;
const PLACEHOLDER =
  /^(0+|X+|NA|NONE|NULL|UNKNOWN|MISSING|NOSERIAL(NUMBER)?|NOT(ASSIGNED|AVAILABLE|APPLICABLE|KNOWN))$/;

export function normalizeSerial(input: string): string {
  return normalizeIdentifier(input.replace(LABEL, ''));
}

export function getSerialError(input: string): string | null {
  const serial = normalizeSerial(input);
  if (serial === '') return 'Enter the serial number.';

  const invalidCharacter = /[^A-Z0-9]/u.exec(serial)?.[0];
  if (invalidCharacter) {
    return `A serial can’t contain “${invalidCharacter}”. Use the Latin letters A–Z and digits.`;
  }
  if (PLACEHOLDER.test(serial)) {
    return 'That’s a placeholder, not a serial. Enter the number engraved on the watch.';
  }
  return /^.{4,20}$/.test(serial) ? null : 'A serial has 4 to 20 letters and digits.';
}

export const serialSchema = createCheckedStringSchema(getSerialError);
