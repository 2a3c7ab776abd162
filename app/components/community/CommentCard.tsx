import { memo, type ReactElement } from 'react';
import type { Comment } from '@/app/api/schema';
import { Text } from '@/app/components/ui';
import { PostCard } from './PostCard';

export const CommentCard = memo(function CommentCard({
  comment,
}: {
  comment: Comment;
}): ReactElement {
  return (
    <PostCard type="comment" post={comment}>
      <Text>{comment.body}</Text>
    </PostCard>
  );
});
