import type { ReactElement } from 'react';
import type { User } from '@/app/api/schema';
import { SuspensionNotice } from '@/app/components/community/SuspensionNotice';
import { AccountRows } from '@/app/components/profile/AccountRows';
import { BusinessRows } from '@/app/components/profile/BusinessRows';
import { DisplayNameSheet } from '@/app/components/profile/DisplayNameSheet';
import { ModerationRow } from '@/app/components/profile/ModerationRow';
import {
  Avatar,
  Button,
  Column,
  DisplayTitle,
  Header,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  ScrollScreen,
  Text,
} from '@/app/components/ui';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useRefetchOnFocus } from '@/app/hooks/ui/useRefetchOnFocus';
import type { ScreenProps } from '@/app/navigation/routes';
import { useOverlay } from '@/app/providers/OverlayProvider';
import { useSession } from '@/app/providers/SessionProvider';
import { useSignInGate } from '@/app/providers/SignInGateProvider';

function MemberSummary({ user: { displayName, email } }: { user: User }): ReactElement {
  const showOverlay = useOverlay();
  return (
    <Row gap="md" padding="xs">
      <Avatar name={displayName} shape="circle" size={56} />
      <Column fill>
        <Text variant="heading" color="headerText">
          {displayName}
        </Text>
        <Text variant="small" color="headerTextMuted" numberOfLines={1}>
          {email}
        </Text>
      </Column>
      <IconButton
        icon="pencil"
        label="Edit display name"
        onPress={() =>
          showOverlay((closeOverlay) => (
            <DisplayNameSheet displayName={displayName} onClose={closeOverlay} />
          ))
        }
      />
    </Row>
  );
}

function VisitorSummary(): ReactElement {
  const requireSignIn = useSignInGate();
  return (
    <Column gap="lg" padding="xs">
      <Text color="headerTextMuted">
        With a free account you can register watches, follow dealers, get stolen alerts and join the
        forum.
      </Text>
      <Button label="Sign in or join" onPress={() => requireSignIn('Sign in to your account')} />
    </Column>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { user } = useSession();
  useRefetchOnFocus(queryKeys.user);
  useRefetchOnFocus(queryKeys.ownBusiness);
  const header = (
    <Header hasPattern>
      <DisplayTitle text="Your " accent="profile" />
      {user ? <MemberSummary user={user} /> : <VisitorSummary />}
    </Header>
  );
  return (
    <ScrollScreen header={header} isHeaderScrolling>
      {user?.suspension && <SuspensionNotice suspension={user.suspension} />}
      {user?.role === 'moderator' && <ModerationRow />}
      <BusinessRows />
      {user && <AccountRows user={user} />}
      <RowGroup>
        <ListRow
          icon="information-circle-outline"
          title="About Lugmark"
          subtitle="Police advice, privacy and support"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
