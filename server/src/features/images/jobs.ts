import { z } from 'zod';
import { defineJob } from '../../jobs/job.js';

/** Queued by the `enqueue_image_file_deletion` trigger. */
export const deleteImageFilesJob = defineJob(
  { name: 'delete_image_files', payloadSchema: z.object({ storagePath: z.string() }) },
  ({ storagePath }, { imageStorage }) => imageStorage.deleteImage(storagePath),
);
