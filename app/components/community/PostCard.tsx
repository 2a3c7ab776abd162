import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Author } from '@/app/api/schema';
import { Card, Column, IconButton, Row } from '@/app/components/ui';
import { useContentMenu } from '@/app/hooks/community/useContentMenu';
import type { PostReference } from '@/app/hooks/community/usePostDeletion';
import { spacing } from '@/app/styles';
import { formatAge } from '@/app/utils/dates';
import { AuthorSummary } from './AuthorSummary';

interface PostCardProps {
  type: PostReference['type'];
  post: { id: string; author: Author; createdAt: string };
  onHidden?: () => void;
  children: ReactNode;
}

/** The card of a thread, comment or story: its author, age and "…" menu above `children`. */
export function PostCard({
  type,
  post: { id, author, createdAt },
  onHidden,
  children,
}: PostCardProps): ReactElement {
  const showContentMenu = useContentMenu({ author, post: { type, id }, onHidden });
  return (
    <Card gap="sm" style={styles.card}>
      <Row style={styles.header}>
        <Column fill>
          <AuthorSummary author={author} caption={formatAge(createdAt)} />
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${type} by ${author.displayName}`}
          variant="muted"
          onPress={showContentMenu}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  header: { marginRight: -spacing.sm },
});
