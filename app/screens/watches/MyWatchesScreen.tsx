import type { ReactElement } from 'react';
import {
  DisplayTitle,
  Header,
  IconButton,
  Notice,
  PagedList,
  Row,
  Screen,
  ScrollScreen,
  StateMessage,
} from '@/app/components/ui';
import { WatchCard } from '@/app/components/watches/WatchCard';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useIsOnline } from '@/app/hooks/ui/useIsOnline';
import { useRefetchOnFocus } from '@/app/hooks/ui/useRefetchOnFocus';
import { useOfflineWatches, useWatches } from '@/app/hooks/watches/useWatches';
import type { ScreenProps } from '@/app/navigation/routes';
import { useSession } from '@/app/providers/SessionProvider';
import { useSignInGate } from '@/app/providers/SignInGateProvider';
import { formatDateTime } from '@/app/utils/dates';

const REGISTRATION_BENEFIT =
  'Register a watch to get its certificate, and to flag it at once if it’s ever stolen.';

function WatchList({ ownerId, onAdd }: { ownerId: string; onAdd: () => void }): ReactElement {
  const isOnline = useIsOnline();
  const watches = useWatches(ownerId);
  const offlineWatches = useOfflineWatches();
  useRefetchOnFocus(queryKeys.watchList);
  const offlineCopy = !isOnline || watches.error ? offlineWatches : null;
  return (
    <PagedList
      query={
        offlineCopy
          ? { ...watches, items: offlineCopy.watches, isLoaded: true, hasNextPage: false }
          : watches
      }
      header={
        offlineCopy && (
          <Notice
            tone="accent"
            icon="time"
            message={`Saved copy, last updated ${formatDateTime(offlineCopy.updatedAt)}. Changes need a connection.`}
          />
        )
      }
      renderItem={({ item }) => <WatchCard watch={item} isReadOnly={offlineCopy !== null} />}
      skeleton={{ lineCount: 1 }}
      emptyState={{
        icon: 'watch-outline',
        title: 'No watches yet',
        message: REGISTRATION_BENEFIT,
        action: { label: 'Add', icon: 'add', isDisabled: !isOnline, onPress: onAdd },
      }}
    />
  );
}

export function MyWatchesScreen({ navigation }: ScreenProps<'MyWatches'>): ReactElement {
  const { user } = useSession();
  const requireSignIn = useSignInGate();
  const isOnline = useIsOnline();

  function addWatch(): void {
    requireSignIn('Sign in to register a watch', () => navigation.navigate('WatchForm'));
  }

  const header = (
    <Header hasPattern>
      <Row justify="space-between">
        <DisplayTitle text="My " accent="watches" />
        <IconButton
          icon="add"
          label="Add a watch"
          variant="primary"
          isDisabled={!isOnline}
          onPress={addWatch}
        />
      </Row>
    </Header>
  );
  if (!user) {
    return (
      <ScrollScreen header={header}>
        <StateMessage
          icon="watch-outline"
          title="Protect your watches"
          message={REGISTRATION_BENEFIT}
          action={{
            label: 'Sign in or join',
            onPress: () => requireSignIn('Sign in to see your watches'),
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      {header}
      <WatchList ownerId={user.id} onAdd={addWatch} />
    </Screen>
  );
}
