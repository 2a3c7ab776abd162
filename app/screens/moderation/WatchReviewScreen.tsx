import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { WatchReview } from '@/app/api/schema';
import { ActiveRegistration } from '@/app/components/moderation/ActiveRegistration';
import { BrandCorrection } from '@/app/components/moderation/BrandCorrection';
import { DecisionButtons } from '@/app/components/moderation/DecisionButtons';
import { ProofSerialComparison } from '@/app/components/moderation/ProofSerialComparison';
import { RegistrationCard } from '@/app/components/moderation/RegistrationCard';
import { Notice, QueryStateScreen, Row, StackScreen, TextButton } from '@/app/components/ui';
import { useDecisionSheet, useWatchApproval } from '@/app/hooks/moderation/useDecisions';
import { useWatchReview } from '@/app/hooks/moderation/useQueues';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useRefetchOnFocus } from '@/app/hooks/ui/useRefetchOnFocus';
import type { ScreenProps } from '@/app/navigation/routes';

const TITLE = 'Watch proof';

function WatchDecisionButtons({ review }: { review: WatchReview }): ReactElement {
  const showDecisionSheet = useDecisionSheet(useNavigation().goBack);
  const approval = useWatchApproval(review);
  const isSerialClaimed = review.activeRegistration !== null || review.openTheftReportId !== null;
  return (
    <DecisionButtons
      isOwnItem={review.isOwn}
      secondary={{ label: 'Reject', onPress: () => showDecisionSheet('rejectWatch', review.id) }}
      primary={{
        label: 'Approve',
        isDisabled: isSerialClaimed,
        isLoading: approval.isPending,
        onPress: approval.mutate,
      }}
    />
  );
}

export function WatchReviewScreen({ navigation, route }: ScreenProps<'WatchReview'>): ReactElement {
  const reviewQuery = useWatchReview(route.params.id);
  useRefetchOnFocus(queryKeys.moderationItem);
  const review = reviewQuery.data;
  if (!review)
    return (
      <QueryStateScreen
        title={TITLE}
        query={reviewQuery}
        notFoundMessage="Another moderator has decided, or the owner deleted it."
      />
    );

  const { activeRegistration, openTheftReportId } = review;
  return (
    <StackScreen
      title={TITLE}
      onRefresh={reviewQuery.refetch}
      footer={<WatchDecisionButtons review={review} />}
    >
      {openTheftReportId !== null && (
        <Notice
          tone="danger"
          title="This serial is reported stolen"
          message="It can’t be approved while the report is open."
        >
          <Row>
            <TextButton
              label="Open the report"
              onPress={() => navigation.navigate('LedgerEntry', { id: openTheftReportId })}
            />
          </Row>
        </Notice>
      )}
      {review.hasSimilarStolenSerial && (
        <Notice
          tone="danger"
          title="A very similar serial is reported stolen"
          message="It differs only by O and 0, I and 1, or leading zeros. This may be that watch."
        />
      )}
      {activeRegistration && (
        <Notice
          tone="warning"
          title="Disputed"
          message="Another account holds this serial. Compare its proof below. Only one registration can stand."
        />
      )}
      <RegistrationCard registration={review} />
      <ProofSerialComparison watchId={review.id} />
      {!review.isOwn && <BrandCorrection review={review} />}
      {activeRegistration && (
        <ActiveRegistration registration={activeRegistration} onDecided={reviewQuery.refetch} />
      )}
    </StackScreen>
  );
}
