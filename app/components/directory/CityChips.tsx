import type { ReactElement } from 'react';
import { Chip, HorizontalScroll } from '@/app/components/ui';
import { citySource } from '@/app/hooks/directory/useDirectory';
import { useFilterOptions } from '@/app/hooks/ui/useFilterOptions';
import { useFilterPicker } from '@/app/hooks/ui/useFilterPicker';
import { formatNumber } from '@/app/utils/text';

const VISIBLE_CITY_COUNT = 6;

export function CityChips({
  value,
  onChange,
}: {
  value: string;
  onChange: (city: string) => void;
}): ReactElement {
  const cities = useFilterOptions(citySource).items.filter((city) => city.name !== value);
  const pickCity = useFilterPicker({
    title: 'City',
    pluralName: 'cities',
    emptyMessage: 'No such city has a verified business yet.',
    source: citySource,
    value,
    onChange,
  });
  return (
    // A new key scrolls back to the selected chip.
    <HorizontalScroll key={value}>
      <Chip
        placement="header"
        label={value || 'All cities'}
        isSelected
        trailingIcon="chevron-down"
        onPress={pickCity}
      />
      {cities.slice(0, VISIBLE_CITY_COUNT).map(({ key, name, itemCount }) => (
        <Chip
          key={key}
          placement="header"
          label={`${name} · ${formatNumber(itemCount)}`}
          onPress={() => onChange(name)}
        />
      ))}
    </HorizontalScroll>
  );
}
