import { couldHavePlayed } from '@doubles/rules';
import { useAttendeeIds } from '../../hooks/attendance/queries';
import { useMatchesOn } from '../../hooks/record/queries';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { useIsRoomy } from '../../styles/typeScale';
import { benchOf } from '../../utils/bench';
import { toggleSeat } from '../../utils/matchDraft';
import { fittedName } from '../../utils/nameFit';
import { pickPlayer } from '../players/pickPlayer';
import { useAddGuest } from '../players/useAddGuest';
import { Avatar, Chip, Row } from '../ui';
import { CourtSeats } from './CourtSeats';

const CHIP_EMS = 10;
const MOST_WITH_FACES = 10;

const fourOf = (match) => (match ? [...match.teamA, ...match.teamB] : []);

/** The court, and under it the bench, whose names keep their places while the four are picked. */
export function LineUp({ form: { draft, original, round, change } }) {
  const groupId = useGroup().id;
  const roster = useRoster();
  const { offered, offeredId } = roster;
  const { seats, playedOn } = draft;
  const available = offered.filter((player) => couldHavePlayed(player, playedOn));
  const present = [
    useMe().id,
    ...useMatchesOn(playedOn).flatMap(fourOf),
    ...fourOf(round),
    ...fourOf(original),
  ];
  const bench = benchOf(available, {
    listedIds: useAttendeeIds(playedOn).map(offeredId),
    presentIds: present.map(offeredId),
  });
  // Faces give way, so that more of the names are in reach without scrolling.
  const hasFaces = useIsRoomy() && bench.length <= MOST_WITH_FACES;

  // A member who has claimed a guest is offered once, but a round or a match may name the guest.
  const seatIdOf = (id) =>
    [...seats, ...fourOf(round), ...fourOf(original)].find((own) => own && offeredId(own) === id) ??
    id;
  const isSeated = ({ id }) => seats.includes(seatIdOf(id));

  const reseat = (edit) => change((latest) => ({ seats: edit(latest.seats) }));
  const toggle = (seatId) => reseat((latest) => toggleSeat(latest, seatId));
  const addGuest = useAddGuest(
    ({ id }) => isSeated({ id: offeredId(id) }) || toggle(seatIdOf(offeredId(id))),
    { worksOffline: true },
  );

  const find = (index) =>
    pickPlayer({
      title: 'Who played?',
      groupId,
      players: available.filter((player) => !isSeated(player)),
      onPick: ({ id }) =>
        reseat((latest) => latest.map((seat, at) => (at === index ? seatIdOf(id) : seat))),
    });

  return (
    <>
      <CourtSeats seats={seats} onStand={toggle} onFind={find} />
      {seats.includes(null) && (
        <Row wrap>
          {bench.map((player) => (
            <Chip
              key={player.id}
              label={fittedName(roster, player.id, CHIP_EMS)[0]}
              leading={hasFaces && <Avatar player={player} size={22} />}
              isOn={isSeated(player)}
              onPress={() => toggle(seatIdOf(player.id))}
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
