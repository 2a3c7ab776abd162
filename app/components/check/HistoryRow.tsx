import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, Text } from '@/app/components/ui';
import type { HistoryEntry } from '@/app/storage/checkHistory';
import { formatCertificateCode } from '@/app/utils/certificateCode';
import { formatAge } from '@/app/utils/dates';

/** Shows the masked query and its time. A tap runs a new check. */
export function HistoryRow({
  entry,
  hasActionLabel,
}: {
  entry: HistoryEntry;
  hasActionLabel?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const [name, identifier] =
    'code' in entry
      ? ['Code', formatCertificateCode(entry.code)]
      : [entry.brand, entry.serialMasked];

  function repeatCheck(): void {
    if ('code' in entry) navigation.navigate('Certificate', { code: entry.code });
    else navigation.navigate('CheckResult', { brand: entry.brand, serial: entry.serial });
  }

  return (
    <ListRow
      icon="time-outline"
      title={
        <>
          {name}{' '}
          <Text variant="small" font="monoBold">
            {identifier}
          </Text>
        </>
      }
      subtitle={formatAge(entry.checkedAt)}
      trailing={
        hasActionLabel ? (
          <Text variant="small" font="semibold" color="accentText" maxFontSizeMultiplier={1.2}>
            Check again
          </Text>
        ) : null
      }
      onPress={repeatCheck}
    />
  );
}
