import type { ReactElement } from 'react';
import { Chip } from '@/app/components/ui';
import { useFilterPicker, type FilterDefinition } from '@/app/hooks/ui/useFilterPicker';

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
