import { createHash } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { executeStatement, type Transaction } from '../../src/db/query.js';
import { createPayment } from '../factories/payments.js';
import { createUser, type FactoryUser } from '../factories/users.js';
import {
  createRecoveredWatch,
  createStolenWatch,
  createVerifiedWatch,
  createWatch,
  type FactoryWatch,
  type StolenWatchOptions,
} from '../factories/watches.js';
import { buildEmail } from './accounts.js';
import { getRequiredValue, type SeedContext } from './context.js';
import { OTHER_WATCHES } from './data/other-watches.js';
import { OWNER_WATCHES } from './data/owner-watches.js';
import { STOLEN_WATCHES } from './data/stolen-watches.js';
import type { SeedTheft, SeedWatch } from './data/types.js';
import { formatUtcDate, getPastDate } from './dates.js';
import { drawProof } from './drawings/proofs.js';
import { storeImages, type SeedImage } from './images.js';

const WATCH_FACTORIES = {
  draft: createWatch,
  pending_payment: createWatch,
  pending_review: createWatch,
  rejected: createWatch,
  verified: createVerifiedWatch,
  stolen: createStolenWatch,
  recovered: createRecoveredWatch,
};

/** Replaces the factory's random code with one that is the same in every run. */
function deriveCertificateCode({ brand, serial }: SeedWatch): string {
  const digest = createHash('sha512').update(`${brand} ${serial}`).digest('base64');
  return digest.replace(/[^2-9A-HJKMNP-Z]/g, '').slice(0, 10);
}

function buildTheftOptions({ age, region, policeRef }: SeedTheft): StolenWatchOptions {
  const reportedAt = getPastDate(age);
  return { region, policeRef, reportedAt, stolenOn: formatUtcDate(subDays(reportedAt, 1)) };
}

async function insertWatch(
  transaction: Transaction,
  entry: SeedWatch,
  owner: FactoryUser,
): Promise<FactoryWatch> {
  const watch = await WATCH_FACTORIES[entry.status](transaction, {
    ...entry,
    ...(entry.theft && buildTheftOptions(entry.theft)),
    owner,
    code: entry.code ?? deriveCertificateCode(entry),
    createdAt: getPastDate(entry.age),
  });
  if (entry.submissionAge) {
    await executeStatement(
      transaction,
      'UPDATE watches SET review_requested_at = $2 WHERE id = $1',
      [watch.id, getPastDate(entry.submissionAge)],
    );
  }
  if (entry.hasFailedPayment) {
    await createPayment(transaction, {
      userId: owner.id,
      purpose: 'watch_registration',
      targetId: watch.id,
      status: 'failed',
    });
  }
  // On both deletions, the detach_watch_records trigger updates the certificate and theft report.
  if (entry.deletion === 'watch') {
    await executeStatement(transaction, 'DELETE FROM watches WHERE id = $1', [watch.id]);
  }
  if (entry.deletion === 'account') {
    await executeStatement(transaction, 'DELETE FROM users WHERE id = $1', [owner.id]);
  }
  return watch;
}

export async function seedWatches(context: SeedContext): Promise<void> {
  const { transaction, accounts } = context;
  const images: SeedImage[] = [];
  for (const [index, entry] of [...OWNER_WATCHES, ...STOLEN_WATCHES, ...OTHER_WATCHES].entries()) {
    const owner = entry.account
      ? getRequiredValue(accounts, entry.account)
      : await createUser(transaction, {
          email: buildEmail(`collector-${index}`),
          displayName: entry.ownerName,
        });
    const watch = await insertWatch(transaction, entry, owner);
    for (const kind of entry.proofs ?? []) {
      images.push({
        kind,
        ownerId: owner.id,
        watchId: watch.id,
        svg: drawProof(kind, { ...watch, brand: entry.proofBrand ?? watch.brand }),
      });
    }
  }
  await storeImages(context, images);
}
