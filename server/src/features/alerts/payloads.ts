import type { PushPayload } from '../../services/push.js';
import type { LedgerEntry } from '../ledger/schemas.js';

export function buildAlertPayload({
  id,
  brand,
  model,
  serialMasked,
  region,
}: LedgerEntry): PushPayload {
  return {
    title: `Reported stolen: ${brand} ${model}`,
    body: `${serialMasked} · ${region}`,
    data: { theftReportId: id },
  };
}

export function buildDigestPayload(reportCount: number): PushPayload {
  return {
    title: `${reportCount} more ${reportCount === 1 ? 'watch was' : 'watches were'} reported stolen`,
    body: 'Open the ledger to see the latest reports.',
    data: { theftReportId: null },
  };
}
