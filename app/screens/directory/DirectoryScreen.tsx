import { useState, type ReactElement } from 'react';
import { CityChips } from '@/app/components/directory/CityChips';
import { DirectoryFilterSheet } from '@/app/components/directory/DirectoryFilterSheet';
import { ListingCard } from '@/app/components/directory/ListingCard';
import {
  Chip,
  Header,
  IconButton,
  PagedList,
  Row,
  Screen,
  SearchField,
  SectionHeader,
  TextButton,
  TitleBar,
  type StateMessageProps,
} from '@/app/components/ui';
import { useOpenOwnBusiness } from '@/app/hooks/business/useOwnBusiness';
import {
  NO_DIRECTORY_FILTERS,
  useDirectory,
  type DirectoryFilters,
} from '@/app/hooks/directory/useDirectory';
import type { ScreenProps } from '@/app/navigation/routes';
import { useOverlay } from '@/app/providers/OverlayProvider';
import { formatCount } from '@/app/utils/text';

export function DirectoryScreen({ navigation, route }: ScreenProps<'Directory'>): ReactElement {
  const showOverlay = useOverlay();
  const openOwnBusiness = useOpenOwnBusiness();
  const [filters, setFilters] = useState({ ...NO_DIRECTORY_FILTERS, ...route.params });
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const directory = useDirectory(filters);

  function changeFilters(changes: Partial<DirectoryFilters> = {}): void {
    setFilters((current) => ({ ...current, ...changes }));
  }

  function clearFilters(): void {
    setFilters(NO_DIRECTORY_FILTERS);
    setSearchFieldKey(searchFieldKey + 1);
  }

  async function showFilterSheet(): Promise<void> {
    changeFilters(
      await showOverlay<Partial<DirectoryFilters>>((closeOverlay) => (
        <DirectoryFilterSheet filters={filters} onClose={closeOverlay} />
      )),
    );
  }

  const emptyState: StateMessageProps = Object.values(filters).some(Boolean)
    ? {
        icon: 'search-outline',
        title: 'No businesses match',
        message: 'Try another name, city or brand.',
        action: { label: 'Clear filters', onPress: clearFilters },
      }
    : {
        icon: 'storefront-outline',
        title: 'No businesses yet',
        message: 'Dealers appear here once we’ve verified them.',
        action: { label: 'List your business', onPress: openOwnBusiness },
      };

  const listHeader = (
    <>
      <SectionHeader
        isCaption
        title={
          directory.totalCount === null
            ? 'Businesses'
            : formatCount(directory.totalCount, 'business', 'businesses')
        }
        action={
          <TextButton
            label="How we verify"
            onPress={() => navigation.navigate('VerificationGuide')}
          />
        }
      />
      {(filters.brand !== '' || filters.isFollowedOnly) && (
        <Row wrap>
          {filters.brand !== '' && (
            <Chip
              label={filters.brand}
              accessibilityLabel={`Remove filter ${filters.brand}`}
              isSelected
              trailingIcon="close"
              onPress={() => changeFilters({ brand: '' })}
            />
          )}
          {filters.isFollowedOnly && (
            <Chip
              label="Followed"
              accessibilityLabel="Remove filter Followed"
              isSelected
              trailingIcon="close"
              onPress={() => changeFilters({ isFollowedOnly: false })}
            />
          )}
        </Row>
      )}
    </>
  );

  return (
    <Screen>
      <Header>
        <TitleBar
          title="Verified businesses"
          action={<IconButton icon="options-outline" label="Filters" onPress={showFilterSheet} />}
        />
        <SearchField
          key={searchFieldKey}
          placeholder="Search by name"
          placement="header"
          onSearch={(q) => changeFilters({ q })}
        />
        <CityChips value={filters.city} onChange={(city) => changeFilters({ city })} />
      </Header>
      <PagedList
        query={directory}
        key={JSON.stringify(filters)}
        header={listHeader}
        renderItem={({ item }) => <ListingCard listing={item} />}
        skeleton={{ avatar: 'square', lineCount: 1 }}
        emptyState={emptyState}
      />
    </Screen>
  );
}
