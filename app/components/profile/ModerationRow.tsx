import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, RowGroup } from '@/app/components/ui';
import { useQueueCounts } from '@/app/hooks/moderation/useQueues';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useRefetchOnFocus } from '@/app/hooks/ui/useRefetchOnFocus';
import { formatCount } from '@/app/utils/text';

export function ModerationRow(): ReactElement {
  const navigation = useNavigation();
  const counts = useQueueCounts();
  useRefetchOnFocus(queryKeys.moderationQueues);
  const subtitle = counts
    ? `${formatCount(counts.watches + counts.businesses + counts.reports, 'item')} waiting`
    : 'Proofs, applications and reports';
  return (
    <RowGroup>
      <ListRow
        icon="shield-half-outline"
        title="Moderation"
        subtitle={subtitle}
        onPress={() => navigation.navigate('Moderation')}
      />
    </RowGroup>
  );
}
