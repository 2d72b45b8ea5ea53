import { useNavigation } from '@react-navigation/native';

/** Opens the Jam tab from any screen. */
export function useOpenJam(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Jam' }, { pop: true });
}
