import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getAbsoluteUrl } from '@/app/api/client';
import type { Listing } from '@/app/api/schema';
import {
  Avatar,
  Button,
  Column,
  Header,
  IconButton,
  Row,
  showErrorToast,
  Text,
  TitleBar,
} from '@/app/components/ui';
import { useContentMenu } from '@/app/hooks/community/useContentMenu';
import { useServices } from '@/app/providers/ServicesProvider';
import { useSession } from '@/app/providers/SessionProvider';
import { formatCount } from '@/app/utils/text';
import { FollowButton } from './FollowButton';
import { VerifiedName } from './VerifiedName';

const MAX_TITLE_LENGTH = 24;

export function ListingHeader({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  const { shareText } = useServices();
  const { id, userId, name, city, logo, followerCount } = listing;
  const isOwn = useSession().user?.id === userId;
  const showContentMenu = useContentMenu({
    author: { id: userId, displayName: name },
    onHidden: navigation.goBack,
  });

  function shareListing(): void {
    shareText(`${name} is a verified business on Lugmark: ${getAbsoluteUrl(`/b/${id}`)}`).catch(
      showErrorToast,
    );
  }

  return (
    <Header hasPattern>
      <TitleBar
        action={
          !isOwn && (
            <IconButton icon="ellipsis-horizontal" label="More options" onPress={showContentMenu} />
          )
        }
      />
      <Row gap="lg" padding="xs">
        <Avatar name={name} image={logo} shape="square" size={76} />
        <Column fill>
          <VerifiedName
            name={name}
            variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            isOnHeader
          />
          <Text color="headerTextMuted">
            {city} · {formatCount(followerCount, 'follower')}
          </Text>
        </Column>
      </Row>
      <Row>
        <Column fill>
          {isOwn ? (
            <Button
              label="Edit profile"
              size="medium"
              onPress={() => navigation.navigate('BusinessEdit')}
            />
          ) : (
            <FollowButton listing={listing} isOnHeader />
          )}
        </Column>
        <IconButton icon="share-outline" label="Share this business" onPress={shareListing} />
      </Row>
    </Header>
  );
}
