import type { ReactElement } from 'react';
import { useAnnouncement } from '@/app/hooks/ui/useAnnouncement';
import { Notice } from './Notice';

/** The reason that a submission failed, where it belongs to no single field. */
export function FormError({
  message,
  title,
}: {
  message: string | undefined;
  title?: string;
}): ReactElement | null {
  useAnnouncement(message);
  return message === undefined ? null : <Notice tone="danger" title={title} message={message} />;
}
