import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Author } from '@/app/api/schema';
import { VerifiedName } from '@/app/components/directory/VerifiedName';
import { Column, Row, Text, Touchable } from '@/app/components/ui';
import { AuthorAvatar } from './AuthorAvatar';

/** A listed business has its mark and links to its profile. */
export function AuthorSummary({
  author,
  caption,
}: {
  author: Author;
  caption: string;
}): ReactElement {
  const navigation = useNavigation();
  const { displayName, business } = author;
  const content = (
    <Row gap="md">
      <AuthorAvatar author={author} size={36} />
      <Column fill>
        {business ? (
          <VerifiedName name={displayName} variant="body" numberOfLines={1} />
        ) : (
          <Text variant="small" font="semibold" numberOfLines={1}>
            {displayName}
          </Text>
        )}
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {business ? `${business.city} · ${caption}` : caption}
        </Text>
      </Column>
    </Row>
  );
  return business ? (
    <Touchable onPress={() => navigation.navigate('BusinessProfile', { id: business.id })}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
