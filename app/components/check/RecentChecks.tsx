import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, SectionHeader, TextButton } from '@/app/components/ui';
import { getEntryKey, useCheckHistory } from '@/app/hooks/check/useCheckHistory';
import { HistoryRow } from './HistoryRow';

const VISIBLE_ENTRY_COUNT = 3;

export function RecentChecks(): ReactElement {
  const navigation = useNavigation();
  const { entries } = useCheckHistory();

  if (entries.length === 0) {
    return (
      <>
        <SectionHeader title="Buying privately?" />
        <RowGroup>
          <ListRow
            icon="receipt-outline"
            title="Ask for receipt and papers"
            subtitle="What to look for"
            onPress={() => navigation.navigate('PapersGuide')}
          />
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title="Recent checks"
        action={
          <TextButton
            label="See all"
            accessibilityLabel="See all recent checks"
            onPress={() => navigation.navigate('CheckHistory')}
          />
        }
      />
      <RowGroup>
        {entries.slice(0, VISIBLE_ENTRY_COUNT).map((entry) => (
          <HistoryRow key={getEntryKey(entry)} entry={entry} hasActionLabel />
        ))}
      </RowGroup>
    </>
  );
}
