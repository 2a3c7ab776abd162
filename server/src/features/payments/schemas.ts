import { z } from 'zod';
import { idSchema, storableStringSchema } from '../../http/schemas.js';

const purposeSchema = z.enum(['watch_registration', 'listing']).meta({ id: 'PaymentPurpose' });

export const paymentBodySchema = z.object({
  purpose: purposeSchema,
  targetId: idSchema,
  status: z.enum(['succeeded', 'failed', 'cancelled']),
  providerRef: storableStringSchema.max(1024).nullish(),
  receipt: storableStringSchema
    .nullish()
    .meta({ description: 'The store’s signed receipt. Required with the status succeeded.' }),
});
export type PaymentBody = z.output<typeof paymentBodySchema>;

export const paymentSchema = z
  .object({
    id: idSchema,
    purpose: purposeSchema,
    targetId: idSchema,
    status: z.enum(['succeeded', 'failed']),
    providerRef: z.string(),
  })
  .meta({ id: 'Payment' });
export type Payment = z.output<typeof paymentSchema>;
