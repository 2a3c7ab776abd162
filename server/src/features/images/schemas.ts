import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { IMAGE_SIZES } from '../../services/image-storage.js';

export const imageQuerySchema = z.object({ size: z.enum(IMAGE_SIZES).default('full') });

export const imageSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['receipt', 'papers', 'photo', 'identity', 'business', 'logo', 'story']),
    url: z.string().meta({ description: 'Relative to the API address.' }),
    thumbnailUrl: z.string(),
    width: z.int(),
    height: z.int(),
  })
  .meta({ id: 'Image' });
export type Image = z.output<typeof imageSchema>;
