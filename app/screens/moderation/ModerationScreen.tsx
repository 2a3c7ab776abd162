import { useState, type ReactElement } from 'react';
import type { QueueCounts } from '@/app/api/schema';
import { BusinessQueue, ReportQueue, WatchQueue } from '@/app/components/moderation/Queues';
import { Header, Screen, SegmentedControl, TitleBar } from '@/app/components/ui';
import { useQueueCounts } from '@/app/hooks/moderation/useQueues';
import { formatNumber } from '@/app/utils/text';

const QUEUES = [
  { value: 'watches', label: 'Watches' },
  { value: 'businesses', label: 'Businesses' },
  { value: 'reports', label: 'Reports' },
] as const;

export function ModerationScreen(): ReactElement {
  const [queue, setQueue] = useState<keyof QueueCounts>('watches');
  const counts = useQueueCounts();
  const options = QUEUES.map(({ value, label }) => ({
    value,
    label: counts ? `${label} ${formatNumber(counts[value])}` : label,
  }));
  return (
    <Screen>
      <Header>
        <TitleBar title="Moderation" />
        <SegmentedControl placement="header" options={options} value={queue} onChange={setQueue} />
      </Header>
      {queue === 'watches' && <WatchQueue />}
      {queue === 'businesses' && <BusinessQueue />}
      {queue === 'reports' && <ReportQueue />}
    </Screen>
  );
}
