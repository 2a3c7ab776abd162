import type { ReactElement } from 'react';
import type { User } from '@/app/api/schema';
import { Notice } from '@/app/components/ui';
import { formatDate } from '@/app/utils/dates';

export function SuspensionNotice({
  suspension,
}: {
  suspension: NonNullable<User['suspension']>;
}): ReactElement {
  return (
    <Notice
      tone="warning"
      title={`You can’t post until ${formatDate(suspension.endsAt)}`}
      message={suspension.reason}
    />
  );
}
