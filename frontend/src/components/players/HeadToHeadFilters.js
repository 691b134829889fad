import { useGroup, useRoster } from '../../hooks/useGroup';
import { fittedName } from '../../utils/nameFit';
import { byLabel } from '../../utils/roster';
import { pickSeason } from '../standings/pickSeason';
import { Avatar, Chip, Row } from '../ui';
import { pickPlayer } from './pickPlayer';

const CHIP_EMS = 9;

function PlayerChip({ title, player, other, onPick }) {
  const groupId = useGroup().id;
  const roster = useRoster();
  const choose = () =>
    pickPlayer({
      title,
      groupId,
      players: roster.players.filter((each) => each !== other).sort(byLabel),
      onPick: ({ id }) => onPick(id),
    });
  const label = player ? fittedName(roster, player.id, CHIP_EMS)[0] : 'Choose a player';
  return (
    <Chip
      opens
      label={label}
      accessibilityLabel={`${title}: ${label}`}
      leading={player && <Avatar player={player} size={22} />}
      onPress={choose}
    />
  );
}

/** `onChange` gets whichever of `{ playerA, playerB, seasonId }` was picked. */
export function HeadToHeadFilters({ a, b, seasons, season, onChange }) {
  const seasonName = season?.name ?? 'All time';
  return (
    <Row wrap>
      <PlayerChip
        title="First player"
        player={a}
        other={b}
        onPick={(playerA) => onChange({ playerA })}
      />
      <PlayerChip
        title="Second player"
        player={b}
        other={a}
        onPick={(playerB) => onChange({ playerB })}
      />
      <Chip
        opens
        icon="calendar"
        label={seasonName}
        accessibilityLabel={`Season: ${seasonName}`}
        onPress={() =>
          pickSeason(seasons, season?.id, (id) => onChange({ seasonId: id ?? undefined }))
        }
      />
    </Row>
  );
}
