import { useNavigation } from '@react-navigation/native';
import { usePendingItems } from '../../hooks/matches/usePending';
import { useRoster } from '../../hooks/useGroup';
import { asMatch } from '../../utils/pendingMatches';
import { matchSentence } from '../../utils/resultText';
import { Icon, Notice, Row, Text } from '../ui';

/** The last of the matches saved in one visit to the form, and any of them that the server held. */
export function JustSaved({ clientIds }) {
  const navigation = useNavigation();
  const roster = useRoster();
  const items = usePendingItems().filter(
    ({ clientId, discarded, sameAs }) => clientIds.includes(clientId) && !discarded && !sameAs,
  );

  return items.map((item) => {
    const { clientId, refusal, deliveredAt } = item;
    const result = matchSentence(asMatch(item), roster);
    if (refusal) {
      const onPress = () => navigation.push('Match', { matchId: clientId });
      return (
        <Notice
          key={clientId}
          isProblem
          title="Needs attention"
          text={`${result}. ${refusal.message}`}
          action={{ label: 'Open that match', onPress }}
        />
      );
    }
    return (
      clientId === clientIds.at(-1) && (
        <Row key={clientId} role="status">
          <Icon name={deliveredAt ? 'tick' : 'pending'} size={15} tone="gain" />
          <Text kind="small" tone="gain" strong grow>
            Saved: {result}
          </Text>
        </Row>
      )
    );
  });
}
