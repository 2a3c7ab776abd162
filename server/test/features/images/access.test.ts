import type pg from 'pg';
import { expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import { createUser, type FactoryUser } from '../../../dev/factories/users.js';
import { createWatch } from '../../../dev/factories/watches.js';
import {
  postStoryWithImage,
  submitApplication,
  submitWatch,
  uploadLogo,
} from '../../support/api-actions.js';
import type { Client } from '../../support/client.js';
import { decideBusiness, decideWatch } from '../../support/moderation-actions.js';
import { test } from '../../support/role-fixtures.js';

interface UploadContext {
  pool: pg.Pool;
  user: FactoryUser;
  member: Client;
  moderator: Client;
}

/** The parent of each image is approved, so it is public itself. */
const imageFactories = {
  async proof({ pool, user, member, moderator }: UploadContext) {
    const watch = await createWatch(pool, { owner: user, status: 'rejected' });
    const { body } = await submitWatch(member, watch);
    await decideWatch(moderator, 'approve', watch).expect(204);
    return body.proofs[0];
  },
  async document({ pool, user, member, moderator }: UploadContext) {
    const business = await createBusiness(pool, { owner: user, status: 'rejected' });
    const { body } = await submitApplication(member, business);
    await decideBusiness(moderator, 'approve', business).expect(204);
    return body.documents[0];
  },
  async logo({ pool, user, member }: UploadContext) {
    const { body } = await uploadLogo(member, await createBusiness(pool, { owner: user }));
    return body;
  },
  async story({ pool, user, member }: UploadContext) {
    await createBusiness(pool, { owner: user });
    const { body } = await postStoryWithImage(member);
    return body.image;
  },
};

test.for([
  ['proof', 404],
  ['document', 404],
  ['logo', 200],
  ['story', 200],
] as const)(
  'a %s image is served to its owner and moderators, and gives others %i',
  async ([kind, publicStatus], { pool, user, member, moderator, visitor, createClient }) => {
    const image = await imageFactories[kind]({ pool, user, member, moderator });
    const clients = [member, moderator, createClient(await createUser(pool)), visitor];

    for (const url of [image.url, image.thumbnailUrl]) {
      const responses = await Promise.all(clients.map((client) => client.get(url)));

      expect(responses.map((response) => response.status)).toEqual([
        200,
        200,
        publicStatus,
        publicStatus,
      ]);
    }
  },
);
