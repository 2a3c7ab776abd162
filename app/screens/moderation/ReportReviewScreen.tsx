import type { ReactElement } from 'react';
import { DecisionButtons } from '@/app/components/moderation/DecisionButtons';
import { ReportedContent } from '@/app/components/moderation/ReportedContent';
import {
  ListRow,
  Notice,
  QueryStateScreen,
  RowGroup,
  SectionHeader,
  StackScreen,
  Text,
} from '@/app/components/ui';
import { REASON_LABELS } from '@/app/content/community';
import { useDecisionSheet } from '@/app/hooks/moderation/useDecisions';
import { useReportReview } from '@/app/hooks/moderation/useQueues';
import type { ScreenProps } from '@/app/navigation/routes';
import { useSession } from '@/app/providers/SessionProvider';
import { formatAge } from '@/app/utils/dates';
import { formatCount } from '@/app/utils/text';

export function ReportReviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'ReportReview'>): ReactElement {
  const { user } = useSession();
  const reviewQuery = useReportReview(params.id);
  const showDecisionSheet = useDecisionSheet(navigation.goBack);
  const review = reviewQuery.data;
  if (!review)
    return (
      <QueryStateScreen
        title="Report"
        query={reviewQuery}
        notFoundMessage="Another moderator has decided, or the author deleted it."
      />
    );

  const isAccount = review.targetType === 'account';
  const isOwnItem = review.author.id === user?.id;
  const footer = (
    <DecisionButtons
      isOwnItem={isOwnItem}
      secondary={{
        label: 'Dismiss',
        onPress: () => showDecisionSheet('dismissReports', params.id),
      }}
      primary={{
        label: isAccount ? 'Suspend' : 'Remove',
        variant: 'danger',
        onPress: () => showDecisionSheet(isAccount ? 'suspendAccount' : 'removePost', params.id),
      }}
    />
  );
  return (
    <StackScreen
      title={`Reported ${review.targetType}`}
      onRefresh={reviewQuery.refetch}
      footer={footer}
    >
      {review.isHidden && (
        <Notice
          tone="warning"
          icon="eye-off"
          title="Hidden until you decide"
          message={
            isAccount
              ? 'Nobody can see this account’s posts right now.'
              : 'Nobody can see this post right now.'
          }
        />
      )}
      <ReportedContent review={review} />
      <SectionHeader title={formatCount(review.reportCount, 'report')} />
      <RowGroup>
        {review.reports.map(({ id, reason, note, createdAt }) => (
          <ListRow
            key={id}
            icon="flag-outline"
            title={REASON_LABELS[reason]}
            subtitle={note ?? undefined}
            trailing={
              <Text variant="caption" color="textMuted">
                {formatAge(createdAt)}
              </Text>
            }
          />
        ))}
      </RowGroup>
      {isAccount && review.hasVerifiedBusiness && !isOwnItem && (
        <RowGroup>
          <ListRow
            icon="storefront-outline"
            tone="danger"
            title="Revoke verification"
            subtitle="Take the business out of the directory"
            onPress={() => showDecisionSheet('revokeVerification', params.id)}
          />
        </RowGroup>
      )}
    </StackScreen>
  );
}
