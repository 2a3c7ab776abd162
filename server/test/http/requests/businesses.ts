import { createBusiness } from '../../../dev/factories/businesses.js';
import { createFollow } from '../../../dev/factories/community.js';
import {
  createImage,
  extendInput,
  getIdParams,
  JPEG_FILE,
  type RequestContext,
  type RequestFactories,
  type RequestFactory,
} from './request-factory.js';

export const REG_NUMBER = 'HRB-55102-X';

function prepareOwnBusinessRequest(status: string): RequestFactory {
  return async ({ pool, owner }) =>
    getIdParams(await createBusiness(pool, { owner, status, regNumber: REG_NUMBER }));
}

async function prepareCompleteApplicationRequest(context: RequestContext) {
  const { id } = await createBusiness(context.pool, { owner: context.owner, status: 'applied' });
  await createImage(context, { kind: 'business', business_id: id });
  return {
    params: { id, imageId: await createImage(context, { kind: 'identity', business_id: id }) },
  };
}

async function prepareListingRequest({ pool }: RequestContext) {
  const profile = { regNumber: REG_NUMBER, website: 'https://dealer.example/', brands: ['Omega'] };
  const { id } = await createBusiness(pool, profile);
  return { params: { id, businessId: id } };
}

export const businessRequests: RequestFactories = {
  searchDirectory: extendInput(prepareListingRequest, { query: { q: 'hartwell' } }),
  listCities: prepareListingRequest,
  getListing: prepareListingRequest,
  getBusinessPage: prepareListingRequest,
  followBusiness: prepareListingRequest,
  async unfollowBusiness(context) {
    const input = await prepareListingRequest(context);
    await createFollow(context.pool, context.owner, input.params);
    return input;
  },

  listOwnBusinesses: prepareOwnBusinessRequest('verified'),
  createBusiness: () => ({ body: { name: 'Vale Watches', regNumber: REG_NUMBER, city: 'Bath' } }),
  updateBusiness: extendInput(prepareOwnBusinessRequest('verified'), {
    body: { description: 'Vintage chronographs.', website: 'dealer.example', brands: ['Omega'] },
  }),
  submitApplication: prepareCompleteApplicationRequest,
  addDocument: extendInput(prepareOwnBusinessRequest('applied'), {
    body: { kind: 'identity' },
    file: JPEG_FILE,
  }),
  deleteDocument: prepareCompleteApplicationRequest,
  replaceLogo: extendInput(prepareOwnBusinessRequest('verified'), { file: JPEG_FILE }),
  async deleteLogo(context) {
    const business = await createBusiness(context.pool, { owner: context.owner });
    await createImage(context, { kind: 'logo', business_id: business.id });
    return getIdParams(business);
  },

  listBusinessReviews: prepareOwnBusinessRequest('under_review'),
  getBusinessReview: prepareOwnBusinessRequest('under_review'),
  approveBusiness: prepareOwnBusinessRequest('under_review'),
  rejectBusiness: extendInput(prepareOwnBusinessRequest('under_review'), {
    body: { reason: 'The document is unreadable.' },
  }),
};
