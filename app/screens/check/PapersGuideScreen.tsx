import type { ReactElement } from 'react';
import { ListRow, Notice, RowGroup, SectionHeader, StackScreen } from '@/app/components/ui';

export function PapersGuideScreen(): ReactElement {
  return (
    <StackScreen title="Receipt and papers">
      <SectionHeader title="What to look for" />
      <RowGroup>
        <ListRow
          icon="barcode-outline"
          title="The same serial everywhere"
          subtitle="The serial on the watch should match the warranty card and the receipt, character for character."
        />
        <ListRow
          icon="person-outline"
          title="The seller’s name"
          subtitle="Compare the name on the receipt with their photo ID. If it differs, ask for proof of each sale since."
        />
        <ListRow
          icon="storefront-outline"
          title="A dealer you can call"
          subtitle="Look up the shop’s number yourself and ask whether they sold this watch."
        />
        <ListRow
          icon="calendar-outline"
          title="Dates that add up"
          subtitle="The purchase date should fit the model’s production years and any service records."
        />
        <ListRow
          icon="create-outline"
          title="Your own bill of sale"
          subtitle="Have the seller sign one with the serial, price, date and both your names."
        />
      </RowGroup>
      <Notice
        tone="warning"
        title="When to walk away"
        message="A price far below the market, cash only, pressure to decide now, or a serial that has been polished off. Papers can be forged or stolen with the watch."
      />
    </StackScreen>
  );
}
