import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { HistoryRow } from '@/app/components/check/HistoryRow';
import {
  Column,
  Footnote,
  Header,
  IconButton,
  Row,
  RowGroup,
  Screen,
  StackScreen,
  StateMessage,
  TitleBar,
  useConfirmation,
} from '@/app/components/ui';
import { getEntryKey, useCheckHistory } from '@/app/hooks/check/useCheckHistory';
import { useBottomPadding } from '@/app/hooks/ui/useBottomPadding';
import type { ScreenProps } from '@/app/navigation/routes';
import { spacing } from '@/app/styles';

export function CheckHistoryScreen({ navigation }: ScreenProps<'CheckHistory'>): ReactElement {
  const { entries, removeEntry, clearEntries } = useCheckHistory();
  const paddingBottom = useBottomPadding();
  const askConfirmation = useConfirmation();

  async function confirmClear(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Clear all checks?',
      message: 'They’re stored only on this phone and can’t be brought back.',
      confirmLabel: 'Clear all',
      isDestructive: true,
    });
    if (isConfirmed) clearEntries();
  }

  if (entries.length === 0) {
    return (
      <StackScreen title="Recent checks">
        <StateMessage
          icon="time-outline"
          title="No checks yet"
          message="The watches you check are listed here, on this phone only."
          action={{ label: 'Check a watch', onPress: navigation.goBack }}
        />
      </StackScreen>
    );
  }
  return (
    <Screen>
      <Header>
        <TitleBar
          title="Recent checks"
          action={
            <IconButton icon="trash-outline" label="Clear all checks" onPress={confirmClear} />
          }
        />
      </Header>
      <FlatList
        data={entries}
        keyExtractor={getEntryKey}
        contentContainerStyle={{ gap: spacing.sm, padding: spacing.lg, paddingBottom }}
        ListHeaderComponent={
          <Footnote>
            Tap one to check it again. Results aren’t kept, because they can change at any moment.
          </Footnote>
        }
        renderItem={({ item: entry }) => (
          <RowGroup>
            <Row>
              <Column fill>
                <HistoryRow entry={entry} />
              </Column>
              <IconButton
                icon="close"
                label="Remove from history"
                variant="muted"
                onPress={() => removeEntry(entry)}
              />
            </Row>
          </RowGroup>
        )}
      />
    </Screen>
  );
}
