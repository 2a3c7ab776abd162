import type { WatchSummary } from '@/app/storage/watchCache';
import { getWatchName } from '@/app/utils/watchName';
import type { StackParams } from './routes';

export function getWatchPaymentParams(watch: WatchSummary): StackParams['Payment'] {
  return { purpose: 'watch_registration', targetId: watch.id, targetName: getWatchName(watch) };
}
