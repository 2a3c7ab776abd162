import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { OptionRow, QueryState, SearchField, SectionHeader, Sheet } from '@/app/components/ui';
import { useFilterOptions, type FilterOptionSource } from '@/app/hooks/ui/useFilterOptions';
import { formatNumber } from '@/app/utils/text';

export interface FilterOptionSheetProps {
  title: string;
  /** In lowercase: "cities". */
  pluralName: string;
  emptyMessage: string;
  source: FilterOptionSource;
  /** The empty string means no filter. */
  value: string;
  onClose: (value?: string) => void;
}

export function FilterOptionSheet({
  title,
  pluralName,
  emptyMessage,
  source,
  value,
  onClose,
}: FilterOptionSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const options = useFilterOptions(source, searchText);
  return (
    <Sheet title={title} isList onDismiss={onClose}>
      <SearchField
        placeholder={`Search ${pluralName}`}
        placement="sheet"
        onSearch={setSearchText}
      />
      <FlatList
        data={options.items}
        ListHeaderComponent={
          <OptionRow
            label={`All ${pluralName}`}
            isSelected={value === ''}
            onPress={() => onClose('')}
          />
        }
        renderItem={({ item }) => (
          <OptionRow
            label={item.name}
            detail={formatNumber(item.itemCount)}
            isSelected={item.name === value}
            onPress={() => onClose(item.name)}
          />
        )}
        ListEmptyComponent={
          options.isLoaded ? (
            <SectionHeader title={emptyMessage} isCaption />
          ) : (
            <QueryState query={options} skeleton={{}} />
          )
        }
        onEndReached={options.loadNextPage}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </Sheet>
  );
}
