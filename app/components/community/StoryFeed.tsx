import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Story } from '@/app/api/schema';
import { Column, PagedList, SectionHeader } from '@/app/components/ui';
import { useStories } from '@/app/hooks/community/useStories';
import { StoryCard } from './StoryCard';

/** The title of the section that `story` starts, or null inside a section. */
function getSectionTitle(story: Story, previousStory: Story | undefined): string | null {
  if (story.isFollowed === previousStory?.isFollowed) return null;
  if (story.isFollowed) return 'Following';
  return previousStory ? 'More verified businesses' : 'From verified businesses';
}

export function StoryFeed(): ReactElement {
  const navigation = useNavigation();
  const stories = useStories();
  return (
    <PagedList
      query={stories}
      renderItem={({ item, index }) => {
        const sectionTitle = getSectionTitle(item, stories.items[index - 1]);
        return (
          <Column gap="md">
            {sectionTitle !== null && <SectionHeader title={sectionTitle} />}
            <StoryCard story={item} />
          </Column>
        );
      }}
      skeleton={{ cardCount: 2, avatar: 'square', imageHeight: 180, lineCount: 1 }}
      emptyState={{
        icon: 'images-outline',
        title: 'No stories yet',
        message: 'Verified businesses post new stock and market updates here.',
        action: { label: 'Find businesses', onPress: () => navigation.navigate('Directory') },
      }}
    />
  );
}
