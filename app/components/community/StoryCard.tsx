import { memo, type ReactElement } from 'react';
import type { Story } from '@/app/api/schema';
import { Text, Thumbnail } from '@/app/components/ui';
import { PostCard } from './PostCard';

// Taller and wider pictures are cropped in the feed, and shown whole in the viewer.
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 2;

export const StoryCard = memo(function StoryCard({ story }: { story: Story }): ReactElement {
  const { author, image, text } = story;
  return (
    <PostCard type="story" post={story}>
      {image && (
        <Thumbnail
          image={image}
          title={author.displayName}
          style={{
            aspectRatio: Math.min(
              Math.max(image.width / image.height, MIN_ASPECT_RATIO),
              MAX_ASPECT_RATIO,
            ),
          }}
        />
      )}
      <Text>{text}</Text>
    </PostCard>
  );
});
