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

/** The path parameters of an image under its watch or business. */
export const childImageParamsSchema = z.object({ id: idSchema, imageId: idSchema });

// `imageSchema.nullable()` would generate an `allOf` that null does not satisfy.
export const nullableImageSchema = z.union([imageSchema, z.null()]);
