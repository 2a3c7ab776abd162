import type { ReactElement } from 'react';
import { BusinessSummaryCard } from '@/app/components/business/BusinessSummaryCard';
import { DecisionButtons } from '@/app/components/moderation/DecisionButtons';
import { ImageGallery } from '@/app/components/photos/ImageGallery';
import {
  Footnote,
  QueryStateScreen,
  RowGroup,
  SectionHeader,
  StackScreen,
} from '@/app/components/ui';
import { useBusinessApproval, useDecisionSheet } from '@/app/hooks/moderation/useDecisions';
import { useBusinessReview } from '@/app/hooks/moderation/useQueues';
import type { ScreenProps } from '@/app/navigation/routes';
import { useSession } from '@/app/providers/SessionProvider';

const TITLE = 'Application';

export function BusinessReviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'BusinessReview'>): ReactElement {
  const { user } = useSession();
  const businessQuery = useBusinessReview(params.id);
  const showDecisionSheet = useDecisionSheet(navigation.goBack);
  const approval = useBusinessApproval(params.id);
  const business = businessQuery.data;
  if (!business)
    return (
      <QueryStateScreen
        title={TITLE}
        query={businessQuery}
        notFoundMessage="Another moderator has decided, or the applicant withdrew."
      />
    );

  const footer = (
    <DecisionButtons
      isOwnItem={business.userId === user?.id}
      secondary={{
        label: 'Reject',
        onPress: () => showDecisionSheet('rejectBusiness', business.id),
      }}
      primary={{ label: 'Approve', isLoading: approval.isPending, onPress: approval.mutate }}
    />
  );
  return (
    <StackScreen title={TITLE} onRefresh={businessQuery.refetch} footer={footer}>
      <BusinessSummaryCard business={business} />
      <SectionHeader title="Documents" />
      <RowGroup>
        <ImageGallery images={business.documents} columnCount={2} />
      </RowGroup>
      <Footnote>
        Check that the legal name and number match the business document, and that the ID is current
        and belongs to someone it names.
      </Footnote>
    </StackScreen>
  );
}
