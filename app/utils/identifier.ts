// Spaces, zero-width characters, dashes, dots, commas, apostrophes and slashes, as on the server.
const SEPARATORS = /[\s\p{Default_Ignorable_Code_Point}\p{Dash}.·,'’‘ʼ′`/\\⁄∕]|\u0301/gu;

/** Returns a serial or certificate code in uppercase and without separators. */
export function normalizeIdentifier(input: string): string {
  return input.normalize('NFKC').toUpperCase().replace(SEPARATORS, '');
}
