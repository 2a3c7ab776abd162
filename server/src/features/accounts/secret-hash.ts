import argon2 from 'argon2';
import pLimit from 'p-limit';

/** OWASP's parameters for Argon2id: 19 MiB, 2 iterations, 1 lane. */
const ARGON2_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
} as const;

/** A burst of sign-ins gets 2 of Node's 4 pool threads, which leaves CPU time for checks. */
const limitConcurrency = pLimit(2);

/** Hashes a password or reset code. Keyboards differ in how they compose accents, hence NFC. */
export function hashSecret(secret: string): Promise<string> {
  return limitConcurrency(() => argon2.hash(secret.normalize('NFC'), ARGON2_OPTIONS));
}

/** Takes as long without `secretHash` as with it, so timing does not reveal whether it exists. */
export async function verifySecret(
  secretHash: string | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash !== undefined)
    return limitConcurrency(() => argon2.verify(secretHash, secret.normalize('NFC')));
  await hashSecret(secret);
  return false;
}
