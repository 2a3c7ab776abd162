import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';

export class DatabaseUnavailableError extends Error {}

/** Classifies an error from pg. Socket errors and pool timeouts are not `DatabaseError`s. */
export function rethrowDatabaseError(error: unknown): never {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code ?? '')) {
    throw error;
  }
  throw new DatabaseUnavailableError('PostgreSQL is unavailable', { cause: error });
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraintName
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
}
