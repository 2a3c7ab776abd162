import type { ReactElement } from 'react';
import { Chip } from '@/app/components/ui';
import { useOverlay } from '@/app/providers/OverlayProvider';
import { FilterOptionSheet, type FilterOptionSheetProps } from './FilterOptionSheet';

export interface FilterDefinition extends Omit<FilterOptionSheetProps, 'onClose'> {
  onChange: (value: string) => void;
}

/** Returns a function that opens the filter's sheet. */
export function useFilterPicker({
  onChange,
  ...sheetProps
}: FilterDefinition): () => Promise<void> {
  const showOverlay = useOverlay();
  return async () => {
    const value = await showOverlay<string>((closeOverlay) => (
      <FilterOptionSheet {...sheetProps} onClose={closeOverlay} />
    ));
    if (value !== undefined) onChange(value);
  };
}

export function FilterChip({ filter }: { filter: FilterDefinition }): ReactElement {
  const pickValue = useFilterPicker(filter);
  return (
    <Chip
      placement="header"
      label={filter.value || filter.title}
      isSelected={filter.value !== ''}
      trailingIcon="chevron-down"
      onPress={pickValue}
    />
  );
}
