import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { showErrorToast } from '@/app/components/ui/Toast';
import { useColors } from '@/app/styles';

/** Pull to refresh. The spinner shows for a pull only, not for a background refetch. */
export function useRefreshControl(
  onRefresh?: () => Promise<Error | null>,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    const error = await onRefresh?.();
    if (error) showErrorToast(error);
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.accentText}
        colors={[colors.accentText]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
