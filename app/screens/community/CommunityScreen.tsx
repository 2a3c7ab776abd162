import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { StoryFeed } from '@/app/components/community/StoryFeed';
import { ThreadList } from '@/app/components/community/ThreadList';
import {
  Button,
  Column,
  DisplayTitle,
  Header,
  IconButton,
  Row,
  Screen,
  SegmentedControl,
} from '@/app/components/ui';
import { useOwnBusiness } from '@/app/hooks/business/useOwnBusiness';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useRefetchOnFocus } from '@/app/hooks/ui/useRefetchOnFocus';
import type { ScreenProps } from '@/app/navigation/routes';
import { useSignInGate } from '@/app/providers/SignInGateProvider';

const SEGMENTS = [
  { value: 'forum', label: 'Forum' },
  { value: 'stories', label: 'Stories' },
] as const;
const MIN_WIDTH_FOR_DIRECTORY_LABEL = 385;

export function CommunityScreen({ navigation }: ScreenProps<'Community'>): ReactElement {
  const [segment, setSegment] = useState<'forum' | 'stories'>('forum');
  const requireSignIn = useSignInGate();
  const canPostStories = useOwnBusiness().data?.status === 'verified';
  const { width, fontScale } = useWindowDimensions();
  useRefetchOnFocus(queryKeys.postLists);
  useRefetchOnFocus(queryKeys.ownBusiness);

  function startThread(): void {
    requireSignIn('Sign in to start a thread', () => navigation.navigate('NewThread'));
  }

  const directoryButton = {
    label: 'Directory',
    icon: 'storefront-outline',
    variant: 'header',
    onPress: (): void => navigation.navigate('Directory'),
  } as const;
  return (
    <Screen>
      <Header>
        <Row>
          <Column fill>
            <DisplayTitle text="Community" />
          </Column>
          {width / fontScale >= MIN_WIDTH_FOR_DIRECTORY_LABEL ? (
            <Button {...directoryButton} size="medium" />
          ) : (
            <IconButton {...directoryButton} />
          )}
          {segment === 'forum' && (
            <IconButton
              icon="create-outline"
              label="New thread"
              variant="primary"
              onPress={startThread}
            />
          )}
          {segment === 'stories' && canPostStories && (
            <IconButton
              icon="add"
              label="New story"
              variant="primary"
              onPress={() => navigation.navigate('NewStory')}
            />
          )}
        </Row>
        <SegmentedControl
          placement="header"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      </Header>
      {segment === 'forum' ? <ThreadList onStartThread={startThread} /> : <StoryFeed />}
    </Screen>
  );
}
