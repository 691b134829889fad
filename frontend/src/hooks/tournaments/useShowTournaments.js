import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to the list of tournaments. */
export function useShowTournaments() {
  const navigation = useNavigation();
  return () => navigation.popTo('Home', { screen: 'Standings', params: { view: 'tournaments' } });
}
