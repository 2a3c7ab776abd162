import { useNavigation } from '@react-navigation/native';
import { differenceInHours } from 'date-fns/differenceInHours';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LedgerEntry } from '@/app/api/schema';
import {
  Badge,
  Column,
  Divider,
  Row,
  Text,
  TickRingInitials,
  Touchable,
} from '@/app/components/ui';
import { radius, spacing, useColors } from '@/app/styles';
import { formatAge } from '@/app/utils/dates';
import { getWatchName } from '@/app/utils/watchName';

interface LedgerRowProps {
  entry: LedgerEntry;
  isFirst: boolean;
  isLast: boolean;
}

export const LedgerRow = memo(function LedgerRow({
  entry,
  isFirst,
  isLast,
}: LedgerRowProps): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const isNew = differenceInHours(new Date(), entry.reportedAt) < 1;
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface },
      ]}
    >
      <Touchable
        onPress={() => navigation.navigate('LedgerEntry', { id: entry.id })}
        style={styles.content}
      >
        <Row gap="md">
          <TickRingInitials name={entry.brand} />
          <Column fill>
            <Row justify="space-between">
              <Text font="semibold" numberOfLines={2}>
                {getWatchName(entry)}
              </Text>
              {isNew && (
                <Column>
                  <Badge label="New" tone="danger" />
                </Column>
              )}
            </Row>
            <Text variant="small" font="mono">
              {entry.serialMasked}
            </Text>
            <Row>
              <Column fill>
                <Text variant="small" color="textMuted" numberOfLines={1}>
                  {entry.region}
                </Text>
              </Column>
              <Text variant="small" color="textMuted">
                {formatAge(entry.reportedAt)}
              </Text>
            </Row>
          </Column>
        </Row>
      </Touchable>
      {!isLast && <Divider />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  content: { paddingVertical: spacing.md },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
