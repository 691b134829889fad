import { useNavigation } from '@react-navigation/native';
import { useRoster } from '../../hooks/useGroup';
import { discardMatch, resendMatch } from '../../store/pending/actions';
import { asMatch } from '../../utils/pendingMatches';
import { Button, Notice, Row } from '../ui';
import { confirmDiscard } from './confirmDiscard';
import { MatchHero } from './MatchHero';
import { NextMatchButton } from './NextMatchButton';
import { ResultCard } from './ResultCard';

function Duplicate({ item }) {
  const navigation = useNavigation();
  const theirs = item.refusal.details.match;

  function keepTheirs() {
    navigation.setParams({ matchId: theirs.id });
    discardMatch(item.clientId);
  }

  return (
    <>
      <Notice
        title="Is this a different match?"
        text={`${useRoster().get(theirs.recordedBy).label} has already entered this one, with the same date, teams and score.`}
      />
      <ResultCard match={theirs} />
      <Button label="Same match, discard mine" onPress={keepTheirs} />
      <Button
        kind="secondary"
        label="Different match, save it too"
        onPress={() => resendMatch(item.clientId, { allowDuplicate: true })}
      />
    </>
  );
}

function Refused({ item }) {
  const { code, message, details } = item.refusal;
  const isStale = code === 'MATCH_CHANGED';
  return (
    <>
      <Notice
        isProblem
        title={message}
        text="Your entry is kept on this device. Edit it, send it again or discard it."
      />
      {isStale && <ResultCard match={details.match} />}
      <Button
        kind="secondary"
        icon="renew"
        label={isStale ? 'Replace theirs with mine' : 'Send again'}
        onPress={() => resendMatch(item.clientId)}
      />
    </>
  );
}

/** A match that is on this device only: on its way, or held with the server's reason. */
export function PendingMatch({ item }) {
  const navigation = useNavigation();
  const match = asMatch(item);
  const Reason = item.refusal?.code === 'POSSIBLE_DUPLICATE' ? Duplicate : Refused;

  return (
    <>
      <MatchHero match={match} />
      {item.refusal ? (
        <Reason item={item} />
      ) : (
        <>
          <Notice
            icon="pending"
            text="Saved on this device. It sends itself as soon as there is a signal, and ratings move then."
          />
          <NextMatchButton match={match} />
        </>
      )}
      <Row wrap>
        <Button
          grow
          kind="secondary"
          icon="edit"
          label="Edit"
          onPress={() => navigation.navigate('EditMatch', { matchId: item.clientId })}
        />
        <Button
          grow
          kind="danger"
          icon="delete"
          label="Discard"
          onPress={async () => (await confirmDiscard(item)) && navigation.goBack()}
        />
      </Row>
    </>
  );
}
