import type { Config } from '../../config.js';
import type { Listing } from '../directory/schemas.js';
import { html } from './markup.js';
import {
  formatDate,
  renderAppLinks,
  renderDetails,
  renderNotice,
  renderPage,
} from './page-layout.js';

export function renderBusinessPage(config: Config, listing: Listing): string {
  const description = listing.description && renderNotice('neutral', 'About', listing.description);
  const details = renderDetails({
    'Deals in': listing.brands.join(', '),
    Website:
      listing.website &&
      html`<a href="${listing.website}" rel="nofollow noopener">${listing.websiteLabel}</a>`,
    Verified: formatDate(listing.verifiedAt),
  });
  return renderPage({
    variant: 'business',
    documentTitle: `${listing.name} on Lugmark`,
    heading: listing.name,
    subheading: `Verified business · ${listing.city}`,
    body: html`${description} ${details} ${renderAppLinks(config, `b/${listing.id}`)}`,
  });
}
