import type { Dependencies } from '../../src/dependencies.js';
import { createUser, type FactoryUser } from '../factories/users.js';

/** The test logins that dev/README.md lists. */
export interface SeedAccounts {
  /** Has no watches, business or posts. */
  member: FactoryUser;
  /** Has a watch in every status. */
  owner: FactoryUser;
  /** Runs the verified business Hartwell Vintage. */
  dealer: FactoryUser;
  /** Has a business under review. */
  applicant: FactoryUser;
  moderator: FactoryUser;
}

export async function seedAccounts({ pool }: Dependencies): Promise<SeedAccounts> {
  return {
    member: await createUser(pool, { email: 'member@lugmark.test', displayName: 'Noor Haddad' }),
    owner: await createUser(pool, { email: 'owner@lugmark.test', displayName: 'Elena Marsh' }),
    dealer: await createUser(pool, {
      email: 'dealer@lugmark.test',
      displayName: 'Tom Hartwell',
      role: 'business',
    }),
    applicant: await createUser(pool, {
      email: 'applicant@lugmark.test',
      displayName: 'Inês Carvalho',
    }),
    moderator: await createUser(pool, {
      email: 'moderator@lugmark.test',
      displayName: 'Sam Okafor',
      role: 'moderator',
    }),
  };
}
