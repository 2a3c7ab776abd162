import { insertRow } from '../factories/insert-row.js';
import type { SeedBusinesses } from './businesses.js';
import { getRequiredValue, type SeedContext } from './context.js';
import { STORIES } from './data/stories.js';
import { getPastDate } from './dates.js';
import { drawWatch } from './drawings/watch.js';
import { storeImages, type SeedImage } from './images.js';
import { insertReports } from './reports.js';

export async function seedStories(context: SeedContext, businesses: SeedBusinesses): Promise<void> {
  const images: SeedImage[] = [];
  for (const { businessName, text, age, image, reports } of STORIES) {
    const { id: businessId, owner } = getRequiredValue(businesses, businessName);
    const id = await insertRow(context.transaction, 'stories', {
      business_id: businessId,
      text,
      created_at: getPastDate(age),
    });
    await insertReports(context, { type: 'story', id, authorId: owner.id }, reports);
    if (image)
      images.push({ kind: 'story', ownerId: owner.id, storyId: id, svg: drawWatch(image) });
  }
  await storeImages(context, images);
}
