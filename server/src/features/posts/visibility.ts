// The string parameters of these functions are SQL fragments: an alias, a column or a placeholder.

/**
 * `index` probes an index for each row, which suits one page of rows. `hash` reads the excluded ids
 * once, which suits a count or a long thread, but misleads the planner's row estimates in a join.
 */
type LookupMethod = 'index' | 'hash';

const SELECT_HIDDEN_IDS = 'SELECT target_id FROM reported_targets WHERE is_hidden';

function buildExclusionCondition(id: string, idQuery: string, method: LookupMethod): string {
  return method === 'hash'
    ? `${id} NOT IN (${idQuery})`
    : `NOT EXISTS (SELECT FROM (${idQuery}) exclusion (excluded_id) WHERE excluded_id = ${id})`;
}

export function buildNotBlockedCondition(
  authorId: string,
  viewerId: string,
  method: LookupMethod = 'index',
): string {
  const idQuery = `SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}`;
  return buildExclusionCondition(authorId, idQuery, method);
}

/**
 * The visibility rule for a thread, comment or story: no moderator removed it, open reports hide
 * neither it nor its author, and the viewer has not blocked its author.
 */
export function buildVisibilityCondition(
  postAlias: string,
  viewerId: string,
  method: LookupMethod = 'index',
): string {
  return `NOT ${postAlias}.removed
    AND ${buildExclusionCondition(`${postAlias}.id`, SELECT_HIDDEN_IDS, method)}
    AND ${buildExclusionCondition(`${postAlias}.author_id`, SELECT_HIDDEN_IDS, method)}
    AND ${buildNotBlockedCondition(`${postAlias}.author_id`, viewerId, method)}`;
}
