import { useState, type ReactElement } from 'react';
import { SectionList } from 'react-native';
import {
  OptionRow,
  QueryState,
  SearchField,
  SectionHeader,
  Sheet,
  TickRingInitials,
} from '@/app/components/ui';
import { useBrandCatalog, useBrandSections } from '@/app/hooks/brands/useBrands';

interface BrandPickerSheetProps {
  selectedBrand?: string;
  allowsUnlisted?: boolean;
  onClose: (brand?: string) => void;
}

export function BrandPickerSheet({
  selectedBrand,
  allowsUnlisted = true,
  onClose,
}: BrandPickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const catalog = useBrandCatalog();
  const sections = useBrandSections(searchText, allowsUnlisted);
  return (
    <Sheet title="Choose a brand" isList onDismiss={onClose}>
      <SearchField placeholder="Search brands" placement="sheet" onSearch={setSearchText} />
      <SectionList
        sections={sections}
        keyExtractor={(brand) => brand}
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} isCaption />}
        renderItem={({ item: brand }) => (
          <OptionRow
            label={brand}
            leading={<TickRingInitials name={brand} size={36} />}
            isSelected={brand === selectedBrand}
            onPress={() => onClose(brand)}
          />
        )}
        ListEmptyComponent={
          catalog.data && <SectionHeader title="No brand matches. Check the spelling." isCaption />
        }
        ListFooterComponent={catalog.data ? null : <QueryState query={catalog} skeleton={{}} />}
        initialNumToRender={16}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </Sheet>
  );
}
