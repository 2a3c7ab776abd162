import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { Thread } from '@/app/api/schema';
import { Badge, Column, Icon, Row, Text, Touchable } from '@/app/components/ui';
import { CATEGORY_LABELS } from '@/app/content/community';
import { formatCount, formatNumber } from '@/app/utils/text';
import { PostCard } from './PostCard';

export const ThreadCard = memo(function ThreadCard({ thread }: { thread: Thread }): ReactElement {
  const navigation = useNavigation();
  const { id, title, body, category, commentCount } = thread;
  return (
    <PostCard type="thread" post={thread}>
      <Touchable
        aria-label={`${title}, ${CATEGORY_LABELS[category]}, ${formatCount(commentCount, 'comment')}`}
        onPress={() => navigation.navigate('Thread', { id })}
      >
        <Column gap="sm">
          <Column>
            <Text variant="subheading" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="small" color="textMuted" numberOfLines={2}>
              {body}
            </Text>
          </Column>
          <Row justify="space-between">
            <Badge label={CATEGORY_LABELS[category]} tone="accent" />
            <Row gap="xs">
              <Icon name="chatbubble-outline" size={16} color="textMuted" />
              <Text variant="small" color="textMuted">
                {formatNumber(commentCount)}
              </Text>
            </Row>
          </Row>
        </Column>
      </Touchable>
    </PostCard>
  );
});
