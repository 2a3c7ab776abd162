import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckForm } from '@/app/components/check/CheckForm';
import { RecentChecks } from '@/app/components/check/RecentChecks';
import { BusinessCarousel } from '@/app/components/directory/BusinessCarousel';
import {
  Button,
  Column,
  DisplayTitle,
  Header,
  Logo,
  Row,
  ScrollScreen,
  Text,
} from '@/app/components/ui';
import { useIsKeyboardOpen } from '@/app/hooks/ui/useIsKeyboardOpen';
import type { ScreenProps } from '@/app/navigation/routes';

const FORM_OVERLAP = 58;

export function CheckScreen({ navigation, route: { params } }: ScreenProps<'Check'>): ReactElement {
  // Without the title, the form and its button fit above the keyboard.
  const isKeyboardOpen = useIsKeyboardOpen();
  const header = (
    <Header hasPattern style={styles.header}>
      <Row>
        <Logo size={38} />
        <Column fill>
          <Text
            variant="heading"
            color="headerText"
            allowFontScaling={false}
            style={styles.wordmark}
          >
            Lugmark
          </Text>
        </Column>
        <Button
          label="Scan"
          icon="scan-outline"
          size="medium"
          onPress={() => navigation.navigate('Scanner')}
        />
      </Row>
      {!isKeyboardOpen && <DisplayTitle text={'Check it\n'} accent="before you buy." />}
    </Header>
  );
  return (
    <ScrollScreen header={header} isHeaderScrolling>
      <View style={styles.form}>
        <CheckForm key={params?.formKey} initialMode={params?.mode} />
      </View>
      <BusinessCarousel />
      <RecentChecks />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: FORM_OVERLAP },
  form: { marginTop: -FORM_OVERLAP },
  wordmark: { fontSize: 22, lineHeight: 28 },
});
