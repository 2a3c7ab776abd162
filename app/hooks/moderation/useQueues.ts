import {
  getBusinessReview,
  getQueueCounts,
  getReportReview,
  getWatchReview,
  listBusinessReviews,
  listReportReviews,
  listWatchReviews,
} from '@/app/api/moderation';
import type { Business, QueueCounts, ReportReview, WatchReview } from '@/app/api/schema';
import { queryKeys } from '@/app/hooks/queryKeys';
import { usePagedQuery, type PagedQuery } from '@/app/hooks/ui/usePagedQuery';
import { useResource, type Resource } from '@/app/hooks/ui/useResource';

export function useQueueCounts(): QueueCounts | undefined {
  return useResource([...queryKeys.moderationQueues, 'counts'], getQueueCounts).data;
}

export function useWatchQueue(): PagedQuery<WatchReview> {
  return usePagedQuery([...queryKeys.moderationQueues, 'watches'], listWatchReviews);
}

export function useBusinessQueue(): PagedQuery<Business> {
  return usePagedQuery([...queryKeys.moderationQueues, 'businesses'], listBusinessReviews);
}

export function useReportQueue(): PagedQuery<ReportReview & { id: string }> {
  return usePagedQuery([...queryKeys.moderationQueues, 'reports'], async (cursor) => {
    const page = await listReportReviews(cursor);
    return { ...page, items: page.items.map((review) => ({ ...review, id: review.targetId })) };
  });
}

export function useWatchReview(id: string): Resource<WatchReview> {
  return useResource([...queryKeys.moderationItem, id], () => getWatchReview(id));
}

export function useBusinessReview(id: string): Resource<Business> {
  return useResource([...queryKeys.moderationItem, id], () => getBusinessReview(id));
}

export function useReportReview(id: string): Resource<ReportReview> {
  return useResource([...queryKeys.moderationItem, id], () => getReportReview(id));
}
