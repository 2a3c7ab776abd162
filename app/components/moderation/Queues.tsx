import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AuthorAvatar } from '@/app/components/community/AuthorAvatar';
import {
  Avatar,
  PagedList,
  Text,
  TickRingInitials,
  type StateMessageProps,
} from '@/app/components/ui';
import { TARGET_LABELS } from '@/app/content/community';
import { useBusinessQueue, useReportQueue, useWatchQueue } from '@/app/hooks/moderation/useQueues';
import { formatCount } from '@/app/utils/text';
import { getWatchName } from '@/app/utils/watchName';
import { QueueCard } from './QueueCard';

function describeEmptyQueue(itemName: string, onRefresh: () => void): StateMessageProps {
  return {
    icon: 'checkmark-done-outline',
    title: 'All caught up',
    message: `No ${itemName} are waiting.`,
    action: { label: 'Refresh', onPress: onRefresh },
  };
}

export function WatchQueue(): ReactElement {
  const navigation = useNavigation();
  const queue = useWatchQueue();
  return (
    <PagedList
      query={queue}
      skeleton={{ lineCount: 1 }}
      emptyState={describeEmptyQueue('watch proofs', queue.refetch)}
      renderItem={({ item }) => (
        <QueueCard
          avatar={<TickRingInitials name={item.brand} />}
          title={getWatchName(item)}
          subtitle={
            <Text variant="small" font="mono" color="textMuted">
              {item.serialMasked}
            </Text>
          }
          badges={[
            { label: formatCount(item.proofs.length, 'photo') },
            item.isDisputed && { label: 'Disputed', tone: 'danger' },
            item.isBrandUnlisted && { label: 'Unlisted brand', tone: 'warning' },
          ]}
          waitingSince={item.submittedAt}
          onPress={() => navigation.navigate('WatchReview', { id: item.id })}
        />
      )}
    />
  );
}

export function BusinessQueue(): ReactElement {
  const navigation = useNavigation();
  const queue = useBusinessQueue();
  return (
    <PagedList
      query={queue}
      skeleton={{ avatar: 'square', lineCount: 1 }}
      emptyState={describeEmptyQueue('applications', queue.refetch)}
      renderItem={({ item }) => (
        <QueueCard
          avatar={<Avatar name={item.name} shape="square" size={48} />}
          title={item.name}
          subtitle={item.city}
          badges={[{ label: formatCount(item.documents.length, 'photo') }]}
          waitingSince={item.submittedAt}
          onPress={() => navigation.navigate('BusinessReview', { id: item.id })}
        />
      )}
    />
  );
}

export function ReportQueue(): ReactElement {
  const navigation = useNavigation();
  const queue = useReportQueue();
  return (
    <PagedList
      query={queue}
      skeleton={{ lineCount: 1 }}
      emptyState={describeEmptyQueue('reports', queue.refetch)}
      renderItem={({ item }) => (
        <QueueCard
          avatar={<AuthorAvatar author={item.author} size={48} />}
          title={item.author.displayName}
          subtitle={
            item.targetType === 'account' ? 'The whole account was reported' : item.posts[0]?.text
          }
          badges={[
            { label: TARGET_LABELS[item.targetType], tone: 'accent' },
            { label: formatCount(item.reportCount, 'report') },
            item.isHidden && { label: 'Hidden', tone: 'danger' },
          ]}
          waitingSince={item.firstReportedAt}
          onPress={() => navigation.navigate('ReportReview', { id: item.id })}
        />
      )}
    />
  );
}
