import {
  FilterOptionSheet,
  type FilterOptionSheetProps,
} from '@/app/components/filters/FilterOptionSheet';
import { useOverlay } from '@/app/providers/OverlayProvider';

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
