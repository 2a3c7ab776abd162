import { stubDefaultResponses } from './apiStub';
import * as factories from './factories';

const { buildPage } = factories;

/** Stubs every list with one item, and that item's own route. The user owns `watch` and `business`. */
export function stubSampleResponses(
  watch = factories.buildVerifiedWatch(),
  business = factories.buildBusiness(),
): void {
  stubDefaultResponses({
    'GET /check': factories.buildCertificateResult(),
    'GET /ledger': buildPage(factories.buildLedgerEntry()),
    'GET /ledger/theft-1': factories.buildLedgerEntry(),
    'GET /ledger/brands': buildPage({ key: 'omega', name: 'Omega', itemCount: 1 }),
    'GET /directory': buildPage(factories.buildListing()),
    'GET /directory/business-1': factories.buildListing(),
    'GET /directory/cities': buildPage({ key: 'bristol', name: 'Bristol', itemCount: 1 }),
    'GET /stories': buildPage(factories.buildStory()),
    'GET /threads': buildPage(factories.buildThread()),
    'GET /threads/thread-1': factories.buildThread(),
    'GET /threads/thread-1/comments': buildPage(factories.buildComment()),
    'GET /blocks': buildPage(factories.buildAuthor()),
    'GET /watches': buildPage(watch),
    'GET /watches/watch-1': watch,
    'PATCH /watches/watch-1': watch,
    'GET /businesses': buildPage(business),
    'PATCH /businesses/business-1': business,
    'GET /moderation/counts': { watches: 1, businesses: 1, reports: 1 },
    'GET /moderation/watches': buildPage(factories.buildWatchReview()),
    'GET /moderation/watches/watch-1': factories.buildWatchReview(),
    'GET /moderation/businesses': buildPage(business),
    'GET /moderation/businesses/business-1': business,
    'GET /moderation/reports': buildPage(factories.buildReportReview()),
    'GET /moderation/reports/story-1': factories.buildReportReview(),
  });
}
