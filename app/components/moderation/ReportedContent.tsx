import type { ReactElement } from 'react';
import type { ReportReview } from '@/app/api/schema';
import { AuthorSummary } from '@/app/components/community/AuthorSummary';
import { Card, Column, Divider, Text, Thumbnail } from '@/app/components/ui';
import { TARGET_LABELS } from '@/app/content/community';
import { formatAge } from '@/app/utils/dates';

/** The reported post, or the newest posts of a reported account. */
export function ReportedContent({
  review: { author, posts, targetType },
}: {
  review: ReportReview;
}): ReactElement {
  return (
    <Card gap="md">
      <AuthorSummary
        author={author}
        caption={targetType === 'account' ? 'Reported account' : 'Author'}
      />
      {posts.length === 0 && <Text color="textMuted">This account has no posts.</Text>}
      {posts.map(({ id, type, threadTitle, text, image, createdAt }) => (
        <Column key={id} gap="sm">
          <Divider />
          <Text variant="small" color="textMuted">
            {type === 'comment' ? `Comment on “${threadTitle}”` : TARGET_LABELS[type]} ·{' '}
            {formatAge(createdAt)}
          </Text>
          {type === 'thread' && <Text variant="subheading">{threadTitle}</Text>}
          {image && (
            <Thumbnail image={image} title={author.displayName} style={{ aspectRatio: 16 / 9 }} />
          )}
          <Text>{text}</Text>
        </Column>
      ))}
    </Card>
  );
}
