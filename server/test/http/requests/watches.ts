import { hash, randomUUID } from 'node:crypto';
import {
  createRecoveredWatch,
  createStolenWatch,
  createVerifiedWatch,
  createWatch,
} from '../../../dev/factories/watches.js';
import {
  createImage,
  extendInput,
  getIdParams,
  JPEG_FILE,
  type RequestContext,
  type RequestFactories,
  type RequestFactory,
} from './request-factory.js';

export const POLICE_REF = 'MET-7741-K';
const reasonInput = { body: { reason: 'The papers belong to another watch.' } };

/** The serial of the watch that a request factory creates for `owner`. */
export function getOwnerSerial(owner: { id: string }) {
  return hash('sha256', owner.id).slice(0, 14).toUpperCase();
}

function createOwnStolenWatch({ pool, owner }: RequestContext) {
  return createStolenWatch(pool, { owner, serial: getOwnerSerial(owner), policeRef: POLICE_REF });
}

function prepareWatchRequest(insertWatch: typeof createWatch): RequestFactory {
  return async ({ pool, owner }) =>
    getIdParams(await insertWatch(pool, { owner, serial: getOwnerSerial(owner) }));
}

function prepareWatchWithProofRequest(status: string): RequestFactory {
  return async (context) => {
    const { pool, owner } = context;
    const { id } = await createWatch(pool, { owner, serial: getOwnerSerial(owner), status });
    return { params: { id, imageId: await createImage(context, { kind: 'photo', watch_id: id }) } };
  };
}

async function prepareStolenWatchRequest(context: RequestContext) {
  return getIdParams(await createOwnStolenWatch(context));
}

async function prepareTheftReportRequest(context: RequestContext) {
  return { params: { id: (await createOwnStolenWatch(context)).theftReportId } };
}

/** Another user's registration of the owner's stolen watch. */
async function prepareDisputedWatchRequest(context: RequestContext) {
  const { serial } = await createOwnStolenWatch(context);
  return getIdParams(
    await createWatch(context.pool, { serial, status: 'pending_review', isDisputed: true }),
  );
}

export const watchRequests: RequestFactories = {
  async checkWatch(context) {
    const { brand, serial } = await createOwnStolenWatch(context);
    return { query: { brand, serial } };
  },
  async getCertificatePage(context) {
    return { params: { code: (await createOwnStolenWatch(context)).code } };
  },
  async searchLedger(context) {
    const { brand, serial } = await createOwnStolenWatch(context);
    return { query: { brand, q: serial } };
  },
  listLedgerBrands: prepareTheftReportRequest,
  listLedgerModels: prepareTheftReportRequest,
  getLedgerEntry: prepareTheftReportRequest,

  listWatches: prepareStolenWatchRequest,
  createWatch: ({ owner }) => ({
    body: { brand: 'Omega', model: 'Seamaster', serial: getOwnerSerial(owner), year: 1968 },
  }),
  getWatch: prepareStolenWatchRequest,
  updateWatch: extendInput(prepareWatchRequest(createWatch), { body: { model: 'Speedmaster' } }),
  deleteWatch: prepareWatchRequest(createVerifiedWatch),
  addProof: extendInput(prepareWatchRequest(createWatch), {
    body: { kind: 'photo' },
    file: JPEG_FILE,
  }),
  deleteProof: prepareWatchWithProofRequest('draft'),
  async getImage(context) {
    const watch = await createOwnStolenWatch(context);
    return { params: { id: await createImage(context, { kind: 'papers', watch_id: watch.id }) } };
  },
  submitWatch: prepareWatchWithProofRequest('draft'),
  async recordPayment({ pool, owner }) {
    const { id: targetId } = await createWatch(pool, { owner, status: 'pending_payment' });
    const receipt = `dev-approved:${randomUUID()}`;
    return { body: { purpose: 'watch_registration', targetId, status: 'succeeded', receipt } };
  },
  reportTheft: extendInput(prepareWatchRequest(createVerifiedWatch), {
    body: { stolenOn: '2024-03-01', region: 'Paris, France', policeRef: POLICE_REF },
  }),
  setPoliceRef: extendInput(prepareWatchRequest(createStolenWatch), {
    body: { policeRef: POLICE_REF },
  }),
  markWatchRecovered: prepareStolenWatchRequest,
  confirmRecovery: prepareWatchRequest(createRecoveredWatch),

  listWatchReviews: prepareDisputedWatchRequest,
  getWatchReview: prepareDisputedWatchRequest,
  async compareProofSerial(context) {
    return {
      ...(await prepareDisputedWatchRequest(context)),
      body: { serial: getOwnerSerial(context.owner) },
    };
  },
  correctWatchBrand: extendInput(prepareDisputedWatchRequest, { body: { brand: 'Rolex' } }),
  approveWatch: extendInput(prepareWatchWithProofRequest('pending_review'), { body: {} }),
  rejectWatch: extendInput(prepareDisputedWatchRequest, reasonInput),
  revokeRegistration: extendInput(prepareWatchRequest(createVerifiedWatch), reasonInput),
  closeTheftReport: extendInput(prepareTheftReportRequest, reasonInput),
};
