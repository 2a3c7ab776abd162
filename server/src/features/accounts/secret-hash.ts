import argon2 from 'argon2';

/** OWASP's parameters for Argon2id: 19 MiB, 2 iterations, 1 lane. */
const ARGON2_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
} as const;

/** Hashes a password or reset code. Keyboards differ in how they compose accents, hence NFC. */
export function hashSecret(secret: string): Promise<string> {
  return argon2.hash(secret.normalize('NFC'), ARGON2_OPTIONS);
}

/** Takes as long without `secretHash` as with it, so timing does not reveal whether it exists. */
export async function verifySecret(
  secretHash: string | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash !== undefined) return argon2.verify(secretHash, secret.normalize('NFC'));
  await hashSecret(secret);
  return false;
}
