import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const blockParamsSchema = z.object({ userId: idSchema });
