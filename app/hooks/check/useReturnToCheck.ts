import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the screens above Check and shows it with an empty form. */
export function useReturnToCheck(): (mode: 'serial' | 'certificate') => void {
  const navigation = useNavigation();
  return (mode) => {
    const params = { mode, formKey: String(Date.now()) };
    navigation.navigate(
      'Tabs',
      { screen: 'CheckTab', params: { screen: 'Check', params, pop: true } },
      { pop: true },
    );
  };
}
