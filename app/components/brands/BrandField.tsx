import type { ReactElement } from 'react';
import { SelectField, type FieldProps } from '@/app/components/ui';
import { useBrandCatalog } from '@/app/hooks/brands/useBrands';
import { useOverlay } from '@/app/providers/OverlayProvider';
import { BrandPickerSheet } from './BrandPickerSheet';

interface BrandFieldProps extends Partial<FieldProps> {
  value: string;
  placeholder?: string;
  onChange: (brand: string) => void;
}

export function BrandField({ value, onChange, ...fieldProps }: BrandFieldProps): ReactElement {
  const showOverlay = useOverlay();
  // Loads the catalog before the picker opens.
  useBrandCatalog();

  async function pickBrand(): Promise<void> {
    const brand = await showOverlay<string>((closeOverlay) => (
      <BrandPickerSheet selectedBrand={value} onClose={closeOverlay} />
    ));
    if (brand) onChange(brand);
  }

  return (
    <SelectField
      label="Brand"
      icon="watch-outline"
      placeholder="Choose the brand"
      value={value}
      onPress={pickBrand}
      {...fieldProps}
    />
  );
}
