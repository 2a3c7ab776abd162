import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Badge, Column, EngravedCard, Row, Text } from '@/app/components/ui';
import { WATCH_STATUS_BADGES } from '@/app/content/watchStatus';
import type { WatchSummary } from '@/app/storage/watchCache';
import { radius, spacing, useColors } from '@/app/styles';
import { formatCertificateCode } from '@/app/utils/certificateCode';
import { formatDate } from '@/app/utils/dates';

const QR_CODE_SIZE = 112;

export interface CertificateProps {
  watch: WatchSummary;
  certificate: NonNullable<WatchSummary['certificate']>;
}

function CertificateField({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column>
      <Text variant="caption" color="headerTextMuted">
        {label}
      </Text>
      {children}
    </Column>
  );
}

export function CertificateCard({ watch, certificate }: CertificateProps): ReactElement {
  const colors = useColors();
  return (
    <EngravedCard label="Certificate" badge={<Badge {...WATCH_STATUS_BADGES[watch.status]} />}>
      <Column>
        <Text color="headerTextMuted">{watch.brand}</Text>
        <Text variant="title" color="headerText">
          {watch.model}
        </Text>
      </Column>
      <Row wrap justify="space-between" align="flex-end">
        <Column gap="sm" style={styles.fields}>
          <CertificateField label="Serial">
            <Text font="mono" color="headerText">
              {watch.serialMasked}
            </Text>
          </CertificateField>
          <CertificateField label="Issued">
            <Text color="headerText">{formatDate(certificate.issuedAt)}</Text>
          </CertificateField>
          <CertificateField label="Code">
            <Text font="monoBold" color="accent">
              {formatCertificateCode(certificate.code)}
            </Text>
          </CertificateField>
        </Column>
        <View
          accessible
          role="img"
          aria-label="Certificate QR code"
          style={[styles.qrCode, { backgroundColor: colors.headerText }]}
        >
          <QRCode value={certificate.url} size={QR_CODE_SIZE} />
        </View>
      </Row>
    </EngravedCard>
  );
}

const styles = StyleSheet.create({
  fields: { flexShrink: 1 },
  qrCode: { padding: spacing.md, borderRadius: radius.field },
});
