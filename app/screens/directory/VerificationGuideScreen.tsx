import type { ReactElement } from 'react';
import { Button, ListRow, Notice, RowGroup, SectionHeader, StackScreen } from '@/app/components/ui';
import { useOpenOwnBusiness } from '@/app/hooks/business/useOwnBusiness';

export function VerificationGuideScreen(): ReactElement {
  const openOwnBusiness = useOpenOwnBusiness();
  return (
    <StackScreen
      title="How we verify"
      footer={<Button label="List your business" variant="outline" onPress={openOwnBusiness} />}
    >
      <SectionHeader title="What we check" />
      <RowGroup>
        <ListRow
          icon="business-outline"
          title="Business documents"
          subtitle="A moderator compares the legal name and registration number with an official document."
        />
        <ListRow
          icon="id-card-outline"
          title="Owner’s identity"
          subtitle="The person behind the listing shows us a photo ID. It’s never made public."
        />
        <ListRow
          icon="lock-closed-outline"
          title="A name that can’t change"
          subtitle="Once verified, the legal name is fixed, and only that business can carry its mark."
        />
        <ListRow
          icon="flag-outline"
          title="Your reports"
          subtitle="Any member can report a business, and a moderator can take its verification away."
        />
      </RowGroup>
      <Notice
        tone="warning"
        title="What it doesn’t promise"
        message="We don’t inspect stock, authenticate watches or guarantee a sale. Businesses pay for their listing, but paying doesn’t get one approved. Check the serial wherever you buy."
      />
    </StackScreen>
  );
}
