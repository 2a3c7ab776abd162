import { z } from 'zod';

export const pushTokenBodySchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'token must be 1 to 1024 printable ASCII characters.'),
  platform: z.enum(['ios', 'android']),
});
