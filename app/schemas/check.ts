import * as z from 'zod';
import { getCertificateCodeError, normalizeCertificateCode } from '@/app/utils/certificateCode';
import { serialSchema } from './serial';
import { createCheckedStringSchema } from './text';

export const brandSchema = z.string().min(1, 'Choose the brand.');

export const serialFormSchema = z.object({ serial: serialSchema });
export const serialCheckSchema = z.object({ brand: brandSchema, serial: serialSchema });

export const certificateCheckSchema = z.object({
  code: createCheckedStringSchema(getCertificateCodeError).transform(normalizeCertificateCode),
});
