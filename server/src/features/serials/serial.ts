const MIN_SERIAL_LENGTH = 4;
const MAX_SERIAL_LENGTH = 20;
const MAX_LENGTH_WITH_MASKED_PREFIX = 6;

// A word counts as a label only before a space or colon, because NO1234 is a serial.
const WORD_LABEL = /^(serial\s*(number|no\.?|nr\.?)|serial|no\.|s\/n)(?=[\s:#])[\s:]*/i;
const SYMBOL_LABEL = /^(n[°º]|№|#)[\s:]*/i;

// Spaces, zero-width characters, dashes, dots, commas, apostrophes and slashes. NFKC turns the
// accent ´, typed as an apostrophe, into U+0301. The mask character • is not a separator.
const SEPARATORS = /[\s\p{Default_Ignorable_Code_Point}\p{Dash}.·,'’‘ʼ′`/\\⁄∕]|\u0301/gu;

const PLACEHOLDER =
  /^(0+|X+|NA|NONE|NULL|UNKNOWN|MISSING|NOSERIAL(NUMBER)?|NOT(ASSIGNED|AVAILABLE|APPLICABLE|KNOWN))$/;

/** Removes a pasted label such as "S/N:". Runs before NFKC, which would turn № into "No". */
export function stripSerialLabel(input: string): string {
  return input
    .replace(/^[\s\p{Default_Ignorable_Code_Point}]+/u, '')
    .replace(WORD_LABEL, '')
    .replace(SYMBOL_LABEL, '');
}

/** Returns `input` in uppercase, without the marks that people write between character groups. */
export function normalizeIdentifier(input: string): string {
  return input.normalize('NFKC').toUpperCase().replace(SEPARATORS, '');
}

export function normalizeSerial(input: string): string {
  return normalizeIdentifier(stripSerialLabel(input));
}

/** Returns the message for an invalid normalized `serial`, or null for a valid one. */
export function getSerialError(serial: string): string | null {
  if (serial === '') return 'Enter the serial number.';

  const invalidCharacter = /[^A-Z0-9]/u.exec(serial)?.[0];
  if (invalidCharacter !== undefined) {
    return `A serial can’t contain “${invalidCharacter}”. Use the Latin letters A–Z and digits.`;
  }
  if (PLACEHOLDER.test(serial))
    return 'That’s a placeholder, not a serial. Enter the number engraved on the watch.';
  if (serial.length < MIN_SERIAL_LENGTH || serial.length > MAX_SERIAL_LENGTH) {
    return `A serial has ${MIN_SERIAL_LENGTH} to ${MAX_SERIAL_LENGTH} letters and digits.`;
  }
  return null;
}

export function maskSerial(serial: string): string {
  const prefix = serial.length > MAX_LENGTH_WITH_MASKED_PREFIX ? serial.slice(0, 2) : '';
  const suffix = serial.slice(-2);
  return prefix + '•'.repeat(serial.length - prefix.length - suffix.length) + suffix;
}
