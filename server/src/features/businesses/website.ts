import { createOptionalTextSchema } from '../../http/schemas.js';

// A colon before a digit starts a port, not a scheme.
const SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d)/i;

/** Returns the http or https URL that `input` means, or null. People omit the scheme. */
function parseWebsite(input: string): string | null {
  const url = URL.parse(SCHEME.test(input) ? input : `https://${input}`);
  if (url === null || !['http:', 'https:'].includes(url.protocol)) return null;
  // Credentials disguise the host: https://rolex.com@fraud.example.
  if (url.username || url.password || !url.hostname.includes('.')) return null;
  return url.href;
}

export const websiteSchema = createOptionalTextSchema({ label: 'website', maxLength: 200 })
  .unwrap()
  .refine(
    (input) => input === null || parseWebsite(input) !== null,
    'Enter an http or https address, such as example.com.',
  )
  .transform((input) => input && parseWebsite(input));

export function getWebsiteLabel(website: string): string {
  return new URL(website).hostname.replace(/^www\./, '');
}
