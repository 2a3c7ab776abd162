import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  DisplayTitle,
  GuillochePattern,
  Header,
  Logo,
  ScrollScreen,
  Text,
  TitleBar,
} from '@/app/components/ui';
import { useIsKeyboardOpen } from '@/app/hooks/ui/useIsKeyboardOpen';
import { spacing } from '@/app/styles';

interface AccountScreenProps {
  title: string;
  titleAccent: string;
  subtitle: string;
  isModal?: boolean;
  children: ReactNode;
}

/** The layout of the sign-in screens. The header collapses for the keyboard, so the button stays visible. */
export function AccountScreen({
  title,
  titleAccent,
  subtitle,
  isModal,
  children,
}: AccountScreenProps): ReactElement {
  const isKeyboardOpen = useIsKeyboardOpen();
  const header = (
    <Header>
      <TitleBar isModal={isModal} title={isKeyboardOpen ? title + titleAccent : undefined} />
      {!isKeyboardOpen && (
        <Column gap="xs" style={styles.introduction}>
          <Column align="center" justify="center" style={styles.emblem}>
            <GuillochePattern size={420} opacity={0.2} />
            <Logo size={76} />
          </Column>
          <DisplayTitle text={title} accent={titleAccent} align="center" />
          <Text color="headerTextMuted" align="center">
            {subtitle}
          </Text>
        </Column>
      )}
    </Header>
  );
  return (
    <ScrollScreen header={header} isHeaderScrolling gap="lg">
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: -spacing.md, paddingBottom: spacing.lg },
  emblem: { alignSelf: 'center', marginBottom: spacing.md },
});
