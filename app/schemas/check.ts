import * as z from 'zod';
import { CODE_ALPHABET, CODE_LENGTH, normalizeCertificateCode } from '@/app/utils/certificateCode';
import { serialSchema } from './serial';

export const brandSchema = z.string().min(1, 'Choose the brand.');

export const serialFormSchema = z.object({ serial: serialSchema });
export const serialCheckSchema = z.object({ brand: brandSchema, serial: serialSchema });

export const certificateCheckSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeCertificateCode)
    .min(1, 'Enter the certificate code.')
    .length(CODE_LENGTH, `A certificate code has ${CODE_LENGTH} letters and digits.`)
    .superRefine((code, context) => {
      const invalidCharacter = [...code].find((character) => !CODE_ALPHABET.includes(character));
      if (invalidCharacter)
        context.addIssue(`A certificate code never contains “${invalidCharacter}”. Read it again.`);
    }),
});
