import type { ReactElement } from 'react';
import type { Business } from '@/app/api/schema';
import { Avatar, Badge, Column, DetailRow, Row, RowGroup, Text } from '@/app/components/ui';
import { BUSINESS_STATUS_BADGES } from '@/app/content/businessStatus';
import { spacing } from '@/app/styles';
import { formatDate } from '@/app/utils/dates';
import { formatNumber } from '@/app/utils/text';

/** The private details of a business, for its owner and for moderators. */
export function BusinessSummaryCard({ business }: { business: Business }): ReactElement {
  const { name, logo, status, city, regNumber, listingPaidUntil, followerCount } = business;
  return (
    <RowGroup>
      <Row gap="md" style={{ paddingVertical: spacing.lg }}>
        <Avatar name={name} image={logo} shape="square" size={56} />
        <Column fill gap="xs" align="flex-start">
          <Text variant="heading">{name}</Text>
          <Badge {...BUSINESS_STATUS_BADGES[status]} />
        </Column>
      </Row>
      <DetailRow label="Registration no." value={regNumber} />
      <DetailRow label="City" value={city} />
      {listingPaidUntil !== null && (
        <DetailRow label="Followers" value={formatNumber(followerCount)} />
      )}
      {listingPaidUntil !== null && (
        <DetailRow label="Paid until" value={formatDate(listingPaidUntil)} />
      )}
    </RowGroup>
  );
}
