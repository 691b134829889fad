import { couldHavePlayed } from '@doubles/rules';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { toggleSeat } from '../../utils/matchDraft';
import { byRecentPlay } from '../../utils/roster';
import { useAddGuest } from '../../hooks/players/useAddGuest';
import { pickPlayer } from '../players/pickPlayer';
import { Avatar, Chip, Row } from '../ui';
import { CourtSeats } from './CourtSeats';

const BENCH_SIZE = 10;

/** The court, and under it the bench, whose names keep their places while the four are picked. */
export function LineUp({ draft, change }) {
  const groupId = useGroup().id;
  const { players } = useRoster();
  const { seats, playedOn } = draft;
  const available = players
    .filter((player) => couldHavePlayed(player, playedOn))
    .sort(byRecentPlay);
  const bench = available.filter((player) => player.active).slice(0, BENCH_SIZE);

  // A tournament round is between its own two pairs, so other players make it an ordinary match.
  const reseat = (edit) =>
    change((latest) => ({ seats: edit(latest.seats), tournamentMatchId: null }));
  const toggle = (playerId) => reseat((latest) => toggleSeat(latest, playerId));
  const addGuest = useAddGuest((guest) => toggle(guest.id));

  const find = (index) =>
    pickPlayer({
      title: 'Who played?',
      groupId,
      players: available.filter(({ id }) => !seats.includes(id)),
      onPick: ({ id }) => reseat((latest) => latest.map((seat, at) => (at === index ? id : seat))),
    });

  return (
    <>
      <CourtSeats seats={seats} onStand={toggle} onFind={find} />
      {seats.includes(null) && (
        <Row wrap>
          {bench.map((player) => (
            <Chip
              key={player.id}
              label={player.label}
              leading={<Avatar player={player} size={22} />}
              isOn={seats.includes(player.id)}
              onPress={() => toggle(player.id)}
            />
          ))}
          {available.length > bench.length && (
            <Chip
              icon="search"
              label="Search"
              accessibilityLabel="Search players"
              onPress={() => find(seats.indexOf(null))}
            />
          )}
          <Chip
            icon="addPerson"
            label="Guest"
            accessibilityLabel="Add a guest"
            onPress={addGuest}
          />
        </Row>
      )}
    </>
  );
}
