// The parameters of these functions are SQL fragments: an alias, a column or a placeholder.

export function buildNotBlockedCondition(authorId: string, viewerId: string): string {
  return `NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${authorId})`;
}

function buildNotHiddenCondition(targetId: string): string {
  return `NOT EXISTS (SELECT FROM reported_targets WHERE target_id = ${targetId} AND is_hidden)`;
}

/**
 * The visibility rule for a thread, comment or story: no moderator removed it, open reports hide
 * neither it nor its author, and the viewer has not blocked its author.
 */
export function buildVisibilityCondition(postAlias: string, viewerId: string): string {
  return `NOT ${postAlias}.removed
    AND ${buildNotHiddenCondition(`${postAlias}.id`)}
    AND ${buildNotHiddenCondition(`${postAlias}.author_id`)}
    AND ${buildNotBlockedCondition(`${postAlias}.author_id`, viewerId)}`;
}
