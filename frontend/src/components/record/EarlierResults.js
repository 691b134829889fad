import { pairingKey, scoreText } from '@doubles/rules';
import { useMatchesOn } from '../../hooks/record/queries';
import { useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { teamsOf } from '../../utils/matchDraft';
import { matchSentence, sidesOf } from '../../utils/resultText';
import { Notice } from '../ui';

/** What the scorebook or this device already has for the same teams on the same day. */
export function EarlierResults({ draft: { playedOn, seats }, clientId }) {
  const roster = useRoster();
  const myId = useMe().id;
  const matches = useMatchesOn(playedOn);
  if (seats.includes(null)) return null;

  const keyOf = (four) => pairingKey({ playedOn, ...teamsOf(four.map((id) => roster.get(id).id)) });
  const [latest, ...others] = matches.filter(
    (match) =>
      match.clientId !== clientId && keyOf([...match.teamA, ...match.teamB]) === keyOf(seats),
  );
  if (!latest) return null;

  const recorder = latest.recordedBy === myId ? 'You' : roster.get(latest.recordedBy).label;
  // The teams are on the court already, so naming the winners is enough.
  const result =
    latest.winner === 'none'
      ? matchSentence(latest, roster)
      : `${roster.teamName(sidesOf(latest).winners)} won ${scoreText(latest.sets, latest.winner)}`;
  const more = others.length > 0 ? `, and ${others.length} more` : '';
  return <Notice text={`${recorder} already entered these teams: ${result}${more}.`} />;
}
