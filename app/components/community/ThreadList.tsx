import { useState, type ReactElement } from 'react';
import type { ThreadCategory } from '@/app/api/schema';
import { Chip, HorizontalScroll, PagedList } from '@/app/components/ui';
import { CATEGORY_LABELS, THREAD_CATEGORIES } from '@/app/content/community';
import { useThreads } from '@/app/hooks/community/useForum';
import { ThreadCard } from './ThreadCard';

export function ThreadList({ onStartThread }: { onStartThread: () => void }): ReactElement {
  const [selectedCategory, setSelectedCategory] = useState<ThreadCategory>();
  const threads = useThreads(selectedCategory);
  const categoryChips = (
    <HorizontalScroll>
      <Chip
        label="All"
        isSelected={!selectedCategory}
        onPress={() => setSelectedCategory(undefined)}
      />
      {THREAD_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={CATEGORY_LABELS[category]}
          isSelected={category === selectedCategory}
          onPress={() => setSelectedCategory(category)}
        />
      ))}
    </HorizontalScroll>
  );
  return (
    <PagedList
      query={threads}
      header={categoryChips}
      renderItem={({ item }) => <ThreadCard thread={item} />}
      skeleton={{ lineCount: 2 }}
      emptyState={{
        icon: 'chatbubbles-outline',
        title: 'No threads yet',
        message: 'Ask about authentication, values, or buying and selling.',
        action: { label: 'Start a thread', onPress: onStartThread },
      }}
    />
  );
}
