import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { brandNameSchema } from '../brands/schemas.js';
import { certificateCodeSchema } from '../certificates/code.js';
import { serialSchema } from '../serials/schemas.js';

export const checkQuerySchema = z.object({
  brand: brandNameSchema.optional(),
  serial: serialSchema.optional(),
  code: certificateCodeSchema.optional(),
});
export type CheckQuery = z.output<typeof checkQuerySchema>;

export const checkResultSchema = z
  .object({
    result: z.enum(['registered', 'stolen', 'no_record']),
    checkedAt: timestampSchema,
    query: z.object({
      brand: z.string().nullable(),
      serialMasked: z.string().nullable(),
      code: z.string().nullable(),
    }),
    watch: z
      .object({ brand: z.string(), model: z.string(), serialMasked: z.string() })
      .nullable()
      .meta({ description: 'The stolen watch, else the registered or certified watch.' }),
    certificate: z
      .object({ code: z.string(), issuedAt: timestampSchema, revoked: z.boolean() })
      .nullable()
      .meta({ description: 'Null in a check by brand and serial.' }),
    theftReport: z
      .object({
        id: idSchema,
        stolenOn: dateSchema,
        region: z.string(),
        reportedAt: timestampSchema,
      })
      .nullable(),
    stolenSubject: z
      .enum(['certificate', 'serial', 'both'])
      .nullable()
      .meta({ description: 'Which watch is reported stolen, when isSerialMatch is false.' }),
    isSerialMatch: z
      .boolean()
      .nullable()
      .meta({ description: 'Null unless a serial is compared with an existing certificate.' }),
    hasSimilarStolenSerial: z.boolean().meta({
      description: 'An open report differs from the serial only by O/0, I/1 or leading zeros.',
    }),
    isBrandUnlisted: z.boolean(),
    brandSuggestions: z.array(z.string()),
  })
  .meta({ id: 'CheckResult' });
export type CheckResult = z.output<typeof checkResultSchema>;
