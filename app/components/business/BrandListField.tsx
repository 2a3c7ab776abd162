import type { ReactElement } from 'react';
import { BrandPickerSheet } from '@/app/components/brands/BrandPickerSheet';
import { Chip, ChipGroup, FieldFrame } from '@/app/components/ui';
import { useOverlay } from '@/app/providers/OverlayProvider';
import { MAX_BRAND_COUNT } from '@/app/schemas/businesses';

interface BrandListFieldProps {
  brands: string[];
  error?: string;
  onChange: (brands: string[]) => void;
}

export function BrandListField({ brands, error, onChange }: BrandListFieldProps): ReactElement {
  const showOverlay = useOverlay();

  async function addBrand(): Promise<void> {
    const brand = await showOverlay<string>((closeOverlay) => (
      <BrandPickerSheet onClose={closeOverlay} />
    ));
    if (brand && !brands.includes(brand)) onChange([...brands, brand]);
  }

  return (
    <FieldFrame
      label="Brands you deal in"
      hint={`Up to ${MAX_BRAND_COUNT}. Buyers can filter the directory by brand.`}
      error={error}
    >
      <ChipGroup>
        {brands.map((brand) => (
          <Chip
            key={brand}
            label={brand}
            accessibilityLabel={`Remove ${brand}`}
            isSelected
            trailingIcon="close"
            onPress={() => onChange(brands.filter((name) => name !== brand))}
          />
        ))}
        {brands.length < MAX_BRAND_COUNT && (
          <Chip label="Add brand" trailingIcon="add" onPress={addBrand} />
        )}
      </ChipGroup>
    </FieldFrame>
  );
}
