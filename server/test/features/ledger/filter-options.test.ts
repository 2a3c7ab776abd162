import { expect } from 'vitest';
import { createStolenWatch, createVerifiedWatch } from '../../../dev/factories/watches.js';
import { reportTheft } from '../../support/api-actions.js';
import { listItems } from '../../support/api-reads.js';
import type { Client } from '../../support/client.js';
import { test } from '../../support/role-fixtures.js';

const watches = [
  { brand: 'Omega', model: 'Speedmaster' },
  { brand: 'Omega', model: 'Speedmaster' },
  { brand: 'Omega', model: 'Seamaster' },
  { brand: 'Audemars Piguet', model: 'Royal Oak' },
];

async function listOptionLabels(client: Client, path: string) {
  const options = await listItems(client, path, { limit: 1 });
  return options.map(({ name, itemCount }) => `${name} ${itemCount}`);
}

test.for([
  ['/ledger/brands', ['Omega 3', 'Audemars Piguet 1']],
  ['/ledger/brands?q=AP', ['Audemars Piguet 1']],
  ['/ledger/brands?q=audemars+pi', ['Audemars Piguet 1']],
  ['/ledger/models', ['Speedmaster 2', 'Royal Oak 1', 'Seamaster 1']],
  ['/ledger/models?brand=omega', ['Speedmaster 2', 'Seamaster 1']],
  ['/ledger/models?q=OAK', ['Royal Oak 1']],
] as const)('%s lists %j', async ([path, expectedLabels], { pool, visitor }) => {
  await Promise.all(watches.map((watch) => createStolenWatch(pool, watch)));
  await createVerifiedWatch(pool, { brand: 'Rolex', model: 'Daytona' });

  expect(await listOptionLabels(visitor, path)).toEqual(expectedLabels);
});

test('spellings of a model are one option', async ({ pool, user, member }) => {
  for (const model of ['Sea-Dweller', 'sea dweller']) {
    await reportTheft(member, await createVerifiedWatch(pool, { owner: user, model })).expect(200);
  }

  expect(await listItems(member, '/ledger/models')).toMatchObject([{ itemCount: 2 }]);
});

test('an option disappears with its last open report', async ({ pool, user, member }) => {
  const { id } = await createStolenWatch(pool, { owner: user });

  await member.post(`/watches/${id}/recovered`).expect(200);

  expect(await listItems(member, '/ledger/brands')).toEqual([]);
});

test('an option stays when the owner deletes the account', async ({
  pool,
  user,
  member,
  visitor,
}) => {
  await createStolenWatch(pool, { owner: user });

  await member.delete('/me').expect(204);

  expect(await listOptionLabels(visitor, '/ledger/brands')).toEqual(['Omega 1']);
});
