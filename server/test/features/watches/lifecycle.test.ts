import type pg from 'pg';
import type { Test } from 'supertest';
import { describe, expect } from 'vitest';
import { insertRow } from '../../../dev/factories/insert-row.js';
import type { FactoryUser } from '../../../dev/factories/users.js';
import {
  createRecoveredWatch,
  createStolenWatch,
  createVerifiedWatch,
  createWatch,
} from '../../../dev/factories/watches.js';
import { payForWatch, reportTheft, uploadProof } from '../../support/api-actions.js';
import { getOwnWatch } from '../../support/api-reads.js';
import type { Client } from '../../support/client.js';
import { decideWatch } from '../../support/moderation-actions.js';
import { test } from '../../support/role-fixtures.js';

const watchFactories = {
  draft: createWatch,
  pending_payment: createWatch,
  pending_review: createWatch,
  rejected: createWatch,
  verified: createVerifiedWatch,
  stolen: createStolenWatch,
  recovered: createRecoveredWatch,
};
type Status = keyof typeof watchFactories;
const STATUSES = Object.keys(watchFactories) as Status[];

interface Action {
  sendRequest: (watch: { id: string; proofId: string }, owner: Client, moderator: Client) => Test;
  nextStatuses: Partial<Record<Status, Status>>;
}

const EDITABLE_STATUSES = { draft: 'draft', rejected: 'rejected' } as const;

const actions: Record<string, Action> = {
  edit: {
    sendRequest: ({ id }, owner) => owner.patch(`/watches/${id}`).send({ model: 'De Ville' }),
    nextStatuses: EDITABLE_STATUSES,
  },
  'add proof': {
    sendRequest: (watch, owner) => uploadProof(owner, watch),
    nextStatuses: EDITABLE_STATUSES,
  },
  'remove proof': {
    sendRequest: ({ id, proofId }, owner) => owner.delete(`/watches/${id}/proofs/${proofId}`),
    nextStatuses: EDITABLE_STATUSES,
  },
  submit: {
    sendRequest: ({ id }, owner) => owner.post(`/watches/${id}/submit`),
    nextStatuses: { draft: 'pending_payment', rejected: 'pending_review' },
  },
  pay: {
    sendRequest: (watch, owner) => payForWatch(owner, watch),
    nextStatuses: { pending_payment: 'pending_review' },
  },
  'correct brand': {
    sendRequest: ({ id }, _owner, moderator) =>
      moderator.put(`/moderation/watches/${id}/brand`).send({ brand: 'Rolex' }),
    nextStatuses: { pending_review: 'pending_review' },
  },
  approve: {
    sendRequest: (watch, _owner, moderator) => decideWatch(moderator, 'approve', watch),
    nextStatuses: { pending_review: 'verified' },
  },
  reject: {
    sendRequest: (watch, _owner, moderator) => decideWatch(moderator, 'reject', watch),
    nextStatuses: { pending_review: 'rejected' },
  },
  revoke: {
    sendRequest: (watch, _owner, moderator) => decideWatch(moderator, 'revoke', watch),
    nextStatuses: { verified: 'rejected', recovered: 'rejected' },
  },
  'report stolen': {
    sendRequest: (watch, owner) => reportTheft(owner, watch),
    nextStatuses: { verified: 'stolen', recovered: 'stolen', stolen: 'stolen' },
  },
  'set police reference': {
    sendRequest: ({ id }, owner) =>
      owner.patch(`/watches/${id}/stolen`).send({ policeRef: '4471' }),
    nextStatuses: { stolen: 'stolen' },
  },
  'mark recovered': {
    sendRequest: ({ id }, owner) => owner.post(`/watches/${id}/recovered`),
    nextStatuses: { stolen: 'recovered' },
  },
  'confirm recovery': {
    sendRequest: ({ id }, owner) => owner.post(`/watches/${id}/confirm-recovery`),
    nextStatuses: { recovered: 'verified' },
  },
};

async function createWatchWithProof(pool: pg.Pool, owner: FactoryUser, status: Status) {
  const { id } = await watchFactories[status](pool, { owner, status });
  const proofId = await insertRow(pool, 'images', {
    owner_id: owner.id,
    watch_id: id,
    kind: 'receipt',
    storage_path: id,
    width: 1,
    height: 1,
  });
  return { id, proofId };
}

describe.for(Object.entries(actions))('%s', ([, { sendRequest, nextStatuses }]) => {
  test.for(Object.entries(nextStatuses))(
    'leads from %s to %s',
    async ([status, nextStatus], { pool, user, member, moderator }) => {
      const watch = await createWatchWithProof(pool, user, status as Status);

      const response = await sendRequest(watch, member, moderator);

      expect(response.ok).toBe(true);
      expect(await getOwnWatch(member, watch)).toMatchObject({ status: nextStatus });
    },
  );

  test('is 409 and changes nothing in every other status', async ({
    pool,
    user,
    member,
    moderator,
  }) => {
    for (const status of STATUSES.filter((status) => !(status in nextStatuses))) {
      const watch = await createWatchWithProof(pool, user, status);
      const initialWatch = await getOwnWatch(member, watch);

      const response = await sendRequest(watch, member, moderator);

      expect(response.status, status).toBe(409);
      expect(await getOwnWatch(member, watch), status).toEqual(initialWatch);
    }
  });
});
