import * as z from 'zod';

// These patterns give inline errors only. The app sends the serial as typed, and the server
// normalizes it.
const LABEL =
  /^[\s\p{Default_Ignorable_Code_Point}]*((serial\s*(number|no\.?|nr\.?)|serial|no\.|s\/n)(?=[\s:#])[\s:]*)?((n[°º]|№|#)[\s:]*)?/iu;
const SEPARATORS = /[\s\p{Default_Ignorable_Code_Point}\p{Dash}.·,'’‘ʼ′`/\\⁄∕]|\u0301/gu;
const PLACEHOLDER =
  /^(0+|X+|NA|NONE|NULL|UNKNOWN|MISSING|NOSERIAL(NUMBER)?|NOT(ASSIGNED|AVAILABLE|APPLICABLE|KNOWN))$/;

export function normalizeSerial(input: string): string {
  return input.replace(LABEL, '').normalize('NFKC').toUpperCase().replace(SEPARATORS, '');
}

export const serialSchema = z.string().superRefine((input, context) => {
  const serial = normalizeSerial(input);
  const invalidCharacter = /[^A-Z0-9]/u.exec(serial)?.[0];
  if (serial === '') {
    context.addIssue('Enter the serial number.');
  } else if (invalidCharacter) {
    context.addIssue(
      `A serial can’t contain “${invalidCharacter}”. Use the Latin letters A–Z and digits.`,
    );
  } else if (PLACEHOLDER.test(serial)) {
    context.addIssue('That’s a placeholder, not a serial. Enter the number engraved on the watch.');
  } else if (serial.length < 4 || serial.length > 20) {
    context.addIssue('A serial has 4 to 20 letters and digits.');
  }
});
