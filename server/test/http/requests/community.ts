import { createBusiness } from '../../../dev/factories/businesses.js';
import {
  createComment,
  createContentReport,
  createStory,
  createThread,
  toAccountTarget,
} from '../../../dev/factories/community.js';
import { createUser } from '../../../dev/factories/users.js';
import { insertBlock } from '../../../src/features/blocks/queries.js';
import {
  extendInput,
  getIdParams,
  JPEG_FILE,
  type RequestContext,
  type RequestFactories,
} from './request-factory.js';

const reasonInput = { body: { reason: 'Repeated advertising.' } };

async function prepareThreadRequest({ pool }: RequestContext) {
  return { params: { id: (await createComment(pool)).threadId } };
}

async function prepareBlockedAccountRequest({ pool, owner }: RequestContext) {
  const { id: userId } = await createUser(pool);
  await insertBlock(pool, owner.id, userId);
  return { params: { userId } };
}

async function prepareReportedThreadRequest({ pool }: RequestContext) {
  const thread = await createThread(pool);
  await createContentReport(pool, thread, { note: 'Advertising.' });
  return getIdParams(thread);
}

async function prepareReportedBusinessAccountRequest({ pool }: RequestContext) {
  const account = toAccountTarget((await createBusiness(pool)).owner);
  await createContentReport(pool, account);
  return getIdParams(account);
}

export const communityRequests: RequestFactories = {
  listThreads: prepareThreadRequest,
  createThread: () => ({ body: { category: 'values', title: 'A fair price?', body: 'Full set.' } }),
  getThread: prepareThreadRequest,
  deleteThread: async ({ pool, owner }) => getIdParams(await createThread(pool, { author: owner })),
  listComments: prepareThreadRequest,
  createComment: extendInput(prepareThreadRequest, { body: { body: 'Those are service hands.' } }),
  deleteComment: async ({ pool, owner }) =>
    getIdParams(await createComment(pool, { author: owner })),

  listStories: async ({ pool }) => getIdParams(await createStory(pool)),
  async createStory({ pool, owner }) {
    await createBusiness(pool, { owner });
    return { body: { text: 'New in this week.' }, file: JPEG_FILE };
  },
  async deleteStory({ pool, owner }) {
    return getIdParams(
      await createStory(pool, { business: await createBusiness(pool, { owner }) }),
    );
  },

  listBlockedAccounts: prepareBlockedAccountRequest,
  blockAccount: async ({ pool }) => ({ params: { userId: (await createUser(pool)).id } }),
  unblockAccount: prepareBlockedAccountRequest,
  createReport: async ({ pool }) => ({
    body: { targetType: 'thread', targetId: (await createThread(pool)).id, reason: 'spam' },
  }),

  getQueueCounts: () => ({}),
  listReportReviews: prepareReportedThreadRequest,
  getReportReview: prepareReportedThreadRequest,
  dismissReports: extendInput(prepareReportedThreadRequest, reasonInput),
  removeReportedPost: extendInput(prepareReportedThreadRequest, reasonInput),
  suspendAccount: extendInput(prepareReportedBusinessAccountRequest, reasonInput),
  revokeVerification: extendInput(prepareReportedBusinessAccountRequest, reasonInput),
};
