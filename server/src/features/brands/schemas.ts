import { z } from 'zod';
import { createTextSchema } from '../../http/schemas.js';
import { getBrandKey } from './key.js';

export const brandNameSchema = createTextSchema({ label: 'brand', maxLength: 60 }).refine(
  (name) => getBrandKey(name) !== '',
  'The brand needs at least one letter or digit.',
);

export const brandSchema = z
  .object({
    key: z.string(),
    name: z.string(),
    aliases: z.array(z.string()),
    popularityRank: z.int().nullable().meta({ description: 'Set for popular brands, from 1.' }),
  })
  .meta({ id: 'Brand' });
export type Brand = z.output<typeof brandSchema>;
