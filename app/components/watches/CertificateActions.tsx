import { setStringAsync as writeClipboard } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Icon,
  Row,
  showErrorToast,
  showToast,
  Text,
  Touchable,
  type IconName,
} from '@/app/components/ui';
import { buildCertificateDocument } from '@/app/documents/certificate';
import { usePdfMenu } from '@/app/hooks/ui/usePdfMenu';
import { useServices } from '@/app/providers/ServicesProvider';
import { spacing } from '@/app/styles';
import { getWatchName } from '@/app/utils/watchName';
import type { CertificateProps } from './CertificateCard';

function ActionTile({
  icon,
  label,
  action,
}: {
  icon: IconName;
  label: string;
  action: () => Promise<unknown>;
}): ReactElement {
  return (
    <Touchable onPress={() => action().catch(showErrorToast)} style={styles.tile}>
      <Card gap="xs" align="center" style={styles.card}>
        <Icon name={icon} size={22} />
        <Text variant="small" font="medium" align="center" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

export function CertificateActions({ watch, certificate }: CertificateProps): ReactElement {
  const { shareText } = useServices();
  const showPdfMenu = usePdfMenu();
  return (
    <Row align="stretch">
      <ActionTile
        icon="share-outline"
        label="Share certificate"
        action={() =>
          shareText(
            `Check the live status of this ${getWatchName(watch)} on Lugmark: ${certificate.url}`,
          )
        }
      />
      <ActionTile
        icon="print-outline"
        label="Print / PDF"
        action={() => buildCertificateDocument(watch, certificate).then(showPdfMenu)}
      />
      <ActionTile
        icon="copy-outline"
        label="Copy code"
        action={() => writeClipboard(certificate.code).then(() => showToast('Code copied.'))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, paddingVertical: spacing.md, paddingHorizontal: 2 },
});
