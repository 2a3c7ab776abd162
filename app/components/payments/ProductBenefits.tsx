import type { ReactElement } from 'react';
import type { PaymentPurpose } from '@/app/api/schema';
import { ListRow, RowGroup } from '@/app/components/ui';
import { PRODUCTS } from '@/app/content/products';

export function ProductBenefits({ purpose }: { purpose: PaymentPurpose }): ReactElement {
  return (
    <RowGroup>
      {PRODUCTS[purpose].benefits.map((benefit) => (
        <ListRow key={benefit.title} {...benefit} />
      ))}
    </RowGroup>
  );
}
