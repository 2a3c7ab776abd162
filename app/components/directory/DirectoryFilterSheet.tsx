import { useState, type ReactElement } from 'react';
import { BrandField } from '@/app/components/brands/BrandField';
import { Button, Sheet, SwitchRow } from '@/app/components/ui';
import type { DirectoryFilters } from '@/app/hooks/directory/useDirectory';
import { useSession } from '@/app/providers/SessionProvider';

interface DirectoryFilterSheetProps {
  filters: DirectoryFilters;
  onClose: (changes?: Partial<DirectoryFilters>) => void;
}

export function DirectoryFilterSheet({
  filters,
  onClose,
}: DirectoryFilterSheetProps): ReactElement {
  const { user } = useSession();
  const [brand, setBrand] = useState(filters.brand);
  const [isFollowedOnly, setIsFollowedOnly] = useState(filters.isFollowedOnly);
  return (
    <Sheet title="Filters" onDismiss={onClose}>
      <BrandField label="Deals in" placeholder="Any brand" value={brand} onChange={setBrand} />
      <SwitchRow
        icon="heart-outline"
        title="Only businesses I follow"
        subtitle={user ? undefined : 'Sign in to follow businesses'}
        isOn={isFollowedOnly}
        isDisabled={!user}
        onChange={setIsFollowedOnly}
      />
      <Button label="Show businesses" onPress={() => onClose({ brand, isFollowedOnly })} />
      <Button
        label="Reset"
        variant="plain"
        size="medium"
        onPress={() => onClose({ brand: '', isFollowedOnly: false })}
      />
    </Sheet>
  );
}
