import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

type ScrollProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;

/** Whether the scroll view that receives the returned props has left its top. */
export function useIsScrolled(): [boolean, ScrollProps] {
  const [isScrolled, setIsScrolled] = useState(false);
  return [
    isScrolled,
    {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y !== 0),
    },
  ];
}
