import type { TargetType } from '../../src/features/reports/schemas.js';
import { insertRow } from '../factories/insert-row.js';
import { getRequiredValue, type SeedContext } from './context.js';
import type { SeedReport } from './data/types.js';
import { getPastDate } from './dates.js';

interface ReportTarget {
  type: TargetType;
  id: string;
  authorId: string;
}

export async function insertReports(
  { transaction, accounts }: SeedContext,
  target: ReportTarget,
  reports: SeedReport[] = [],
): Promise<void> {
  for (const { reporter, reason, note, age } of reports) {
    await insertRow(transaction, 'content_reports', {
      reporter_id: getRequiredValue(accounts, reporter).id,
      target_type: target.type,
      target_id: target.id,
      author_id: target.authorId,
      reason,
      note,
      created_at: getPastDate(age),
    });
  }
}
