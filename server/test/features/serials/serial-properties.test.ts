import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serialSchema } from '../../../src/features/serials/schemas.js';
import {
  maskSerial,
  normalizeSerial,
  stripSerialLabel,
} from '../../../src/features/serials/serial.js';

fc.configureGlobal({ seed: 512_348, numRuns: 2_000 });

const serialArbitrary = fc.stringMatching(/^[A-Z0-9]{4,20}$/);
const separatorsArbitrary = fc.string({
  unit: fc.constantFrom(..." \t\u00a0\u2009\u202f\u3000\u200b\u200d\ufeff\u00ad-‐‑–—−.,'’/"),
  maxLength: 2,
});
const labelArbitrary = fc.constantFrom('', '#', '№ ', 'N°', 'No. ', 'S/N: ', 'serial ');

/** A serial, and that serial in mixed case with separators around its characters. */
const typedSerialArbitrary = serialArbitrary.chain((serial) => {
  const parts = [...serial].flatMap((character) => [
    fc.constantFrom(character, character.toLowerCase()),
    separatorsArbitrary,
  ]);
  return fc
    .tuple(separatorsArbitrary, ...parts)
    .map((values) => ({ serial, input: values.join('') }));
});

test('normalization of an accepted input is idempotent', () => {
  fc.assert(
    fc.property(labelArbitrary, typedSerialArbitrary, (label, { input }) => {
      const serial = normalizeSerial(label + input);

      expect(normalizeSerial(serial)).toBe(serial);
    }),
  );
});

test('case and separators inside an unlabeled serial never change it', () => {
  fc.assert(
    fc.property(typedSerialArbitrary, ({ serial, input }) => {
      expect(normalizeSerial(input)).toBe(serial);
    }),
  );
});

test('no part of a normalized serial is taken for a label', () => {
  fc.assert(
    fc.property(fc.constantFrom('NO', 'SN', 'SERIAL'), serialArbitrary, (prefix, serial) => {
      expect(stripSerialLabel(prefix + serial)).toBe(prefix + serial);
    }),
  );
});

test('any Unicode text is refused or becomes 4 to 20 of A-Z and 0-9', () => {
  fc.assert(
    fc.property(
      serialArbitrary,
      fc.string({ unit: 'grapheme', maxLength: 2 }),
      (serial, suffix) => {
        const result = serialSchema.safeParse(serial + suffix);
        fc.pre(result.success);

        expect(result.data).toMatch(/^[A-Z0-9]{4,20}$/);
      },
    ),
  );
});

test('a mask shows the last 2 characters, and the first 2 only above 6 characters', () => {
  fc.assert(
    fc.property(serialArbitrary, (serial) => {
      const expectedPrefix = serial.length > 6 ? serial.slice(0, 2) : '';

      expect(maskSerial(serial).split(/•+/)).toEqual([expectedPrefix, serial.slice(-2)]);
    }),
  );
});
