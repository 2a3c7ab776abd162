import type { Transaction } from '../../src/db/query.js';
import type { ImageStorage } from '../../src/services/image-storage.js';
import type { FactoryUser } from '../factories/users.js';
import type { AccountKey } from './data/accounts.js';

export type SeedAccounts = Map<AccountKey, FactoryUser>;

export interface SeedContext {
  transaction: Transaction;
  imageStorage: ImageStorage;
  accounts: SeedAccounts;
}

/** Resolves a reference from one data table to another. */
export function getRequiredValue<Key extends string, Value>(map: Map<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`seed data has no entry for key "${key}"`);
  return value;
}
