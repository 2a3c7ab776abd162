import type { ReactElement } from 'react';
import type { WatchReview } from '@/app/api/schema';
import { BrandPickerSheet } from '@/app/components/brands/BrandPickerSheet';
import { ListRow, RowGroup } from '@/app/components/ui';
import { useBrandCorrection } from '@/app/hooks/moderation/useDecisions';
import { useOverlay } from '@/app/providers/OverlayProvider';

export function BrandCorrection({
  review: { id, brand, isBrandUnlisted, brandSuggestions },
}: {
  review: WatchReview;
}): ReactElement {
  const showOverlay = useOverlay();
  const { mutate: correctBrand } = useBrandCorrection(id);

  async function pickBrand(): Promise<void> {
    const listedBrand = await showOverlay<string>((closeOverlay) => (
      <BrandPickerSheet selectedBrand={brand} allowsUnlisted={false} onClose={closeOverlay} />
    ));
    if (listedBrand) correctBrand(listedBrand);
  }

  return (
    <RowGroup>
      <ListRow
        icon="pricetag-outline"
        tone={isBrandUnlisted ? 'warning' : 'accent'}
        title="Correct the brand"
        subtitle={
          isBrandUnlisted ? `“${brand}” isn’t in the brand list` : 'If the proof shows another one'
        }
        onPress={pickBrand}
      />
      {brandSuggestions.map((suggestion) => (
        <ListRow
          key={suggestion}
          icon="swap-horizontal-outline"
          title={`Change to ${suggestion}`}
          onPress={() => correctBrand(suggestion)}
        />
      ))}
    </RowGroup>
  );
}
