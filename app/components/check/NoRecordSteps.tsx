import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { CheckResult } from '@/app/api/schema';
import { ListRow, RowGroup, SectionHeader } from '@/app/components/ui';
import { useReturnToCheck } from '@/app/hooks/check/useReturnToCheck';
import { useDirectory } from '@/app/hooks/directory/useDirectory';
import { useOverlay } from '@/app/providers/OverlayProvider';
import { formatCount } from '@/app/utils/text';
import { SerialLocationSheet } from './SerialLocationSheet';

export function NoRecordSteps({
  query,
  children,
}: Pick<CheckResult, 'query'> & { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const returnToCheck = useReturnToCheck();
  const brand = query.brand ?? '';
  const dealerCount = useDirectory({ brand }).totalCount ?? 0;
  const hasBrandDealers = brand !== '' && dealerCount > 0;
  return (
    <>
      <SectionHeader title="Before you pay" />
      <RowGroup>
        {query.code ? (
          <ListRow
            icon="barcode-outline"
            title="Check the serial instead"
            subtitle="Take it from the watch, not the papers"
            onPress={() => returnToCheck('serial')}
          />
        ) : (
          <ListRow
            icon="create-outline"
            title="Read the serial again"
            subtitle="Take it from the watch, not the papers"
            onPress={() =>
              showOverlay((closeOverlay) => (
                <SerialLocationSheet brand={brand} onDismiss={closeOverlay} />
              ))
            }
          />
        )}
        <ListRow
          icon="receipt-outline"
          title="Ask for receipt and papers"
          subtitle="What to look for"
          onPress={() => navigation.navigate('PapersGuide')}
        />
        <ListRow
          icon="storefront-outline"
          title="Buy from a verified business"
          subtitle={
            hasBrandDealers
              ? `${formatCount(dealerCount, 'deals', 'deal')} in ${brand}`
              : 'Browse the directory'
          }
          onPress={() => navigation.navigate('Directory', hasBrandDealers ? { brand } : undefined)}
        />
        {children}
      </RowGroup>
    </>
  );
}
