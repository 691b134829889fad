import { useNavigation } from '@react-navigation/native';
import { confirm } from '../../store/overlay';

/**
 * Returns a function for a failed write. If a later round is what stands in its way, it names that
 * round, offers to open it, and gives true.
 */
export function useLaterRoundDialog() {
  const navigation = useNavigation();

  async function offer({ message, details: { matchId, tournamentId } }) {
    const confirmLabel = matchId ? 'Open that match' : 'Open the tournament';
    if (!(await confirm({ title: 'The next round is played', message, confirmLabel }))) return;
    if (matchId) navigation.push('Match', { matchId });
    else navigation.navigate('Tournament', { tournamentId });
  }

  return (error) => {
    // An older server gives no details to link.
    const isLaterRound = error.code === 'NEXT_ROUND_PLAYED' && Boolean(error.details);
    if (isLaterRound) offer(error);
    return isLaterRound;
  };
}
