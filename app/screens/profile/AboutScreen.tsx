import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import {
  Footnote,
  ListRow,
  Notice,
  RowGroup,
  SectionHeader,
  showWarningToast,
  StackScreen,
} from '@/app/components/ui';
import { useServices } from '@/app/providers/ServicesProvider';

export function AboutScreen(): ReactElement {
  const { supportEmail } = useServices().config;

  function contactSupport(): void {
    openURL(`mailto:${supportEmail}`).catch(() =>
      showWarningToast(`No mail app is set up. Write to ${supportEmail}.`),
    );
  }

  return (
    <StackScreen title="About Lugmark">
      <Notice
        tone="accent"
        icon="shield"
        title="Always tell the police"
        message="Lugmark helps the police but doesn’t replace them. Report every theft to them as well, and never confront a seller."
      />
      <SectionHeader title="Privacy" />
      <RowGroup>
        <ListRow
          icon="eye-off-outline"
          title="Owners stay anonymous"
          subtitle="Your name never appears on the ledger, a check or a certificate."
        />
        <ListRow
          icon="barcode-outline"
          title="Serials are masked"
          subtitle="Other people see four characters at most. Only you and our moderators can open your proof photos."
        />
        <ListRow
          icon="phone-portrait-outline"
          title="Checks stay on your phone"
          subtitle="We keep no record of what you check, and we remove location data from every photo."
        />
      </RowGroup>
      <SectionHeader title="Community rules" />
      <RowGroup>
        <ListRow
          icon="people-outline"
          title="Be civil"
          subtitle="No abuse, spam or scams, and no accusing named people."
        />
        <ListRow
          icon="lock-closed-outline"
          title="Keep details private"
          subtitle="Don’t post full serials, addresses or other people’s documents."
        />
        <ListRow
          icon="flag-outline"
          title="Report what’s wrong"
          subtitle="A post with three reports is hidden until a moderator has looked at it."
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="mail-outline"
          title="Contact support"
          subtitle={supportEmail}
          onPress={contactSupport}
        />
      </RowGroup>
      <Footnote align="center">Lugmark {Constants.expoConfig?.version}</Footnote>
    </StackScreen>
  );
}
