import type { ReactElement } from 'react';
import type { Author } from '@/app/api/schema';
import { Avatar } from '@/app/components/ui';

export function AuthorAvatar({
  author: { displayName, business },
  size,
}: {
  author: Author;
  size: number;
}): ReactElement {
  return (
    <Avatar
      name={displayName}
      image={business?.logo}
      shape={business ? 'square' : 'circle'}
      size={size}
    />
  );
}
