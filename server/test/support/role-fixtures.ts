import { createModerator, createUser, type FactoryUser } from '../../dev/factories/users.js';
import type { Client } from './client.js';
import { test as baseTest } from './fixtures.js';

interface RoleFixtures {
  user: FactoryUser;
  /** A client that is signed in as `user`. */
  member: Client;
  /** A client that is signed in as a moderator. */
  moderator: Client;
}

export const test = baseTest.extend<RoleFixtures>({
  user: async ({ pool }, use) => use(await createUser(pool)),
  member: ({ user, createClient }, use) => use(createClient(user)),
  moderator: async ({ pool, createClient }, use) => use(createClient(await createModerator(pool))),
});
