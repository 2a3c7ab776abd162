import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { LOGO_JSON } from '../images/queries.js';
import { nullableImageSchema } from '../images/schemas.js';

export const authorSchema = z
  .object({
    id: idSchema,
    displayName: z.string().meta({ description: 'For a listed business, its verified name.' }),
    business: z.object({ id: idSchema, city: z.string(), logo: nullableImageSchema }).nullable(),
  })
  .meta({ id: 'Author' });
export type Author = z.output<typeof authorSchema>;

/** An SQL expression for the `Author` whose id is in the qualified column `userId`. */
export function buildAuthorJson(userId: string): string {
  return `(
    SELECT json_build_object('id', users.id, 'displayName', coalesce(business.name, users.display_name),
      'business', CASE WHEN business.id IS NOT NULL
        THEN json_build_object('id', business.id, 'city', business.city, 'logo', ${LOGO_JSON}) END)
    FROM users
    LEFT JOIN listed_businesses business ON business.user_id = users.id
    WHERE users.id = ${userId})`;
}
