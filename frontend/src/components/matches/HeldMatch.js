import { isClosedToNewMatch, openSeasonOn } from '@doubles/rules';
import { useDuplicateText } from '../../hooks/matches/useDuplicateText';
import { useSeasons } from '../../hooks/seasons/queries';
import { markSameMatch, resendPending } from '../../store/pending/actions';
import { Button, Notice } from '../ui';
import { ResultCard } from './ResultCard';

function Duplicate({ item }) {
  const other = item.refusal.details.match;
  const duplicateText = useDuplicateText();
  return (
    <>
      <Notice title="Is this a different match?" text={duplicateText(other)} />
      <ResultCard match={other} />
      <Button
        label="Same match, discard mine"
        onPress={() => markSameMatch(item.clientId, other.id)}
      />
      <Button
        kind="secondary"
        label="Different match, save it too"
        onPress={() => resendPending(item.clientId, { allowDuplicate: true })}
      />
    </>
  );
}

/** Where a match can go when the season that it names has closed, moved or been deleted. */
function OtherSeason({ item: { clientId, entry } }) {
  const seasons = useSeasons().data;
  if (!seasons || isClosedToNewMatch(seasons, { playedOn: entry.playedOn })) return null;
  const season = openSeasonOn(seasons, entry.playedOn);
  const seasonId = season?.id ?? null;
  if (seasonId === entry.seasonId) return null;
  return (
    <Button
      label={season ? `Save in ${season.name}` : 'Save without a season'}
      onPress={() => resendPending(clientId, { seasonId })}
    />
  );
}

/** The server's reason for holding a match, with the ways on. */
export function HeldMatch({ item }) {
  const { code, message, details } = item.refusal;
  if (code === 'POSSIBLE_DUPLICATE') return <Duplicate item={item} />;

  const isStale = code === 'MATCH_CHANGED';
  // A closed season that counts the match already refuses its edit, whichever season that names.
  const isForSeason = code === 'SEASON_CLOSED' ? !item.savedId : details?.field === 'seasonId';
  return (
    <>
      <Notice
        isProblem
        title={message}
        text="Your entry is kept on this device. Edit it, send it again or discard it."
      />
      {isStale && <ResultCard match={details.match} />}
      {isForSeason && <OtherSeason item={item} />}
      <Button
        kind="secondary"
        icon="renew"
        label={isStale ? 'Replace theirs with mine' : 'Send again'}
        onPress={() => resendPending(item.clientId)}
      />
    </>
  );
}
