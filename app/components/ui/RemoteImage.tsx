import { Image as ExpoImage, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { getAbsoluteUrl, getAuthorizationHeaders } from '@/app/api/client';
import type { Image } from '@/app/api/schema';

const PUBLIC_KINDS: Image['kind'][] = ['logo', 'story'];

interface RemoteImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  image: Image;
  size?: 'thumbnail' | 'full';
}

/** The surrounding control carries the accessibility label. */
export function RemoteImage({
  image,
  size = 'thumbnail',
  ...props
}: RemoteImageProps): ReactElement {
  const path = size === 'full' ? image.url : image.thumbnailUrl;
  const source = useMemo(
    () => ({ uri: getAbsoluteUrl(path), headers: getAuthorizationHeaders() }),
    [path],
  );
  // Proofs and identity documents must not stay in the phone's disk cache.
  const cachePolicy = PUBLIC_KINDS.includes(image.kind) ? 'memory-disk' : 'memory';
  return (
    <ExpoImage
      source={source}
      cachePolicy={cachePolicy}
      recyclingKey={path}
      accessibilityLabel=""
      {...props}
    />
  );
}
