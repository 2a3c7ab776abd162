import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens one ledger entry, or the Ledger tab for null. */
export function useOpenLedger(): (theftReportId: string | null) => void {
  const navigation = useNavigation();
  return useCallback(
    (theftReportId) => {
      if (theftReportId) navigation.navigate('LedgerEntry', { id: theftReportId });
      else
        navigation.navigate(
          'Tabs',
          { screen: 'LedgerTab', params: { screen: 'Ledger', pop: true } },
          { pop: true },
        );
    },
    [navigation],
  );
}
