import { useNavigation } from '@react-navigation/native';
import { useUndeliveredItems } from '../../hooks/matches/usePending';
import { useGroup } from '../../hooks/useGroup';
import { Notice } from '../ui';

/** Points to what the server has refused, which may be far down the list under an old date. */
export function HeldNotice() {
  const navigation = useNavigation();
  const held = useUndeliveredItems(useGroup().id).filter(({ refusal }) => refusal);
  if (held.length === 0) return null;

  const [first] = held;
  const isOne = held.length === 1;
  const open = () =>
    isOne && first.kind === 'match'
      ? navigation.navigate('Match', { matchId: first.clientId })
      : navigation.navigate('PendingMatches');
  return (
    <Notice
      icon="alert"
      text={
        isOne
          ? `A ${first.kind} that you added is waiting for your answer.`
          : `${held.length} things that you added are waiting for your answer.`
      }
      action={{ label: 'Take a look', onPress: open }}
    />
  );
}
