import { useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import type { Comment } from '@/app/api/schema';
import { CommentCard } from '@/app/components/community/CommentCard';
import { CommentComposer } from '@/app/components/community/CommentComposer';
import { PostCard } from '@/app/components/community/PostCard';
import {
  Header,
  PagedList,
  QueryStateScreen,
  Screen,
  ScreenFooter,
  SectionHeader,
  Text,
  TitleBar,
} from '@/app/components/ui';
import { CATEGORY_LABELS } from '@/app/content/community';
import { useComments, useThread } from '@/app/hooks/community/useForum';
import { refetchQueries } from '@/app/hooks/ui/useResource';
import type { ScreenProps } from '@/app/navigation/routes';
import { useSession } from '@/app/providers/SessionProvider';
import { formatCount } from '@/app/utils/text';

export function ThreadScreen({
  navigation,
  route: { params },
}: ScreenProps<'Thread'>): ReactElement {
  const { user } = useSession();
  const threadQuery = useThread(params.id);
  const comments = useComments(params.id);
  const list = useRef<FlatList<Comment>>(null);
  const shouldScrollToEnd = useRef(false);
  const thread = threadQuery.data;
  if (!thread)
    return (
      <QueryStateScreen
        title="Thread"
        query={threadQuery}
        notFoundMessage="This thread was deleted, or is hidden while a moderator reviews it."
      />
    );

  // The new comment has a position only after the list has laid it out.
  function handleContentSizeChange(_width: number, height: number): void {
    if (shouldScrollToEnd.current) list.current?.scrollToOffset({ offset: height });
    shouldScrollToEnd.current = false;
  }

  function requestScrollToEnd(): void {
    shouldScrollToEnd.current = true;
  }

  const header = (
    <>
      <PostCard type="thread" post={thread} onHidden={navigation.goBack}>
        <Text variant="heading" role="heading">
          {thread.title}
        </Text>
        <Text selectable>{thread.body}</Text>
      </PostCard>
      {thread.commentCount > 0 && (
        <SectionHeader title={formatCount(thread.commentCount, 'comment')} />
      )}
    </>
  );
  return (
    <Screen>
      <Header>
        <TitleBar title={CATEGORY_LABELS[thread.category]} />
      </Header>
      <PagedList
        ref={list}
        query={{
          ...comments,
          refetch: () => refetchQueries(threadQuery, comments),
        }}
        header={header}
        renderItem={({ item }) => <CommentCard comment={item} />}
        onContentSizeChange={handleContentSizeChange}
        skeleton={{ cardCount: 2, lineCount: 2 }}
        emptyState={{
          icon: 'chatbubble-outline',
          title: 'No comments yet',
          message: 'Be the first to reply.',
        }}
      />
      <ScreenFooter>
        <CommentComposer key={user?.id} threadId={thread.id} onPosted={requestScrollToEnd} />
      </ScreenFooter>
    </Screen>
  );
}
