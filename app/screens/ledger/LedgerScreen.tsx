import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { FilterChip } from '@/app/components/filters/FilterChip';
import { LedgerRow } from '@/app/components/ledger/LedgerRow';
import { LiveIndicator } from '@/app/components/ledger/LiveIndicator';
import {
  DisplayTitle,
  Header,
  HorizontalScroll,
  PagedList,
  Screen,
  SearchField,
  SectionHeader,
  type StateMessageProps,
} from '@/app/components/ui';
import { useReturnToCheck } from '@/app/hooks/check/useReturnToCheck';
import { getLedgerModelSource, ledgerBrandSource, useLedger } from '@/app/hooks/ledger/useLedger';
import { useFilterPicker, type FilterDefinition } from '@/app/hooks/ui/useFilterPicker';
import { useLedgerFeed } from '@/app/providers/LedgerFeedProvider';
import { getSerialError } from '@/app/schemas/serial';

/** A new report does not move the rows that the reader is looking at, except at the very top. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 40 };

export function LedgerScreen(): ReactElement {
  const [filters, setFilters] = useState({ q: '', brand: '', model: '' });
  const ledger = useLedger(filters);
  const returnToCheck = useReturnToCheck();
  const isFocused = useIsFocused();
  const { unseenCount, markReportsSeen } = useLedgerFeed();
  useEffect(() => {
    if (isFocused && unseenCount > 0) markReportsSeen();
  }, [isFocused, unseenCount, markReportsSeen]);

  const brandFilter: FilterDefinition = {
    title: 'Brand',
    pluralName: 'brands',
    emptyMessage: 'Only brands with an open theft report are listed.',
    source: ledgerBrandSource,
    value: filters.brand,
    onChange: (brand) => setFilters((current) => ({ ...current, brand, model: '' })),
  };
  const modelFilter: FilterDefinition = {
    title: 'Model',
    pluralName: 'models',
    emptyMessage: 'Only models with an open theft report are listed.',
    source: getLedgerModelSource(filters.brand),
    value: filters.model,
    onChange: (model) => setFilters((current) => ({ ...current, model })),
  };
  const pickBrand = useFilterPicker(brandFilter);

  const serialError = /\d/.test(filters.q) ? getSerialError(filters.q) : null;
  const emptyState: StateMessageProps =
    filters.q !== '' && filters.brand === ''
      ? {
          icon: 'search-outline',
          title: 'No reports match',
          message:
            'This is not proof that a watch is clean. To search for a serial, pick its brand too.',
          action: { label: 'Pick a brand', onPress: pickBrand },
        }
      : {
          icon: 'search-outline',
          title: 'No reports found',
          message: `This is not proof that a watch is clean. ${serialError ?? 'A serial matches only in full.'}`,
          action: { label: 'Run a full check', onPress: () => returnToCheck('serial') },
        };

  return (
    <Screen>
      <Header hasPattern>
        <DisplayTitle text="Stolen " accent="ledger" />
        <SearchField
          placeholder="Brand, model or serial"
          placement="header"
          trigger="submit"
          onSearch={(q) => setFilters((current) => ({ ...current, q }))}
        />
        <HorizontalScroll>
          <FilterChip filter={brandFilter} />
          <FilterChip filter={modelFilter} />
        </HorizontalScroll>
      </Header>
      <PagedList
        key={JSON.stringify(filters)}
        query={ledger}
        isGapless
        header={
          !ledger.error && (
            <SectionHeader title="Newest reports first" isCaption action={<LiveIndicator />} />
          )
        }
        renderItem={({ item, index }) => (
          <LedgerRow
            entry={item}
            isFirst={index === 0}
            isLast={index === ledger.items.length - 1}
          />
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        emptyState={emptyState}
        offlineMessage="Reports change by the minute, so the ledger is only ever shown live."
      />
    </Screen>
  );
}
