import { isClosedToNewMatch, SEASON_CLOSED_TEXT, seasonsCovering } from '@doubles/rules';
import { useToday } from '../../hooks/useToday';
import { dayText, spanText } from '../../utils/dayText';
import { seasonOf, swapPartners } from '../../utils/matchDraft';
import { showActionSheet } from '../../store/overlay';
import { Chip, Notice, Row } from '../ui';
import { promptForDay } from './promptForDay';
import { RoundChip } from './RoundChip';

/** The date, season and tournament round, and the button that swaps partners. */
export function MatchOptions({ draft, seasons, isNew, change }) {
  const today = useToday();
  const { playedOn } = draft;
  const covering = seasonsCovering(seasons, playedOn);
  const season = seasonOf(draft, seasons);
  const isClosed = isNew && isClosedToNewMatch(seasons, { playedOn, seasonId: season?.id });
  const day = dayText(playedOn, today);
  const seasonName = (season ?? (isClosed ? covering[0] : null))?.name ?? 'No season';

  const chooseDay = () =>
    promptForDay({
      initial: playedOn,
      today,
      onPick: (picked) => change(() => ({ playedOn: picked, seasonId: undefined })),
    });

  const chooseSeason = () =>
    showActionSheet('Season', [
      ...covering.map((each) => ({
        title: each.name,
        detail: each.status === 'closed' ? SEASON_CLOSED_TEXT : spanText(each),
        isChosen: each.id === season?.id,
        onPress: () => change(() => ({ seasonId: each.id })),
      })),
      {
        title: 'No season',
        detail: 'A season’s table counts every match played on its dates.',
        isChosen: !season,
        onPress: () => change(() => ({ seasonId: null })),
      },
    ]);

  return (
    <>
      <Row wrap>
        <Chip icon="calendar" label={day} accessibilityLabel={`Date: ${day}`} onPress={chooseDay} />
        {covering.length > 0 && (
          <Chip
            label={seasonName}
            accessibilityLabel={`Season: ${seasonName}`}
            onPress={chooseSeason}
          />
        )}
        {!draft.seats.includes(null) && !draft.tournamentMatchId && (
          <Chip
            icon="swap"
            label="Swap"
            accessibilityLabel="Swap partners"
            onPress={() => change(({ seats }) => ({ seats: swapPartners(seats) }))}
          />
        )}
        {isNew && <RoundChip draft={draft} change={change} />}
      </Row>
      {isClosed && (
        <Notice
          isProblem
          title={SEASON_CLOSED_TEXT}
          text={`${seasonName} takes no new matches. An admin can reopen it.`}
        />
      )}
      {covering.length === 0 && (
        <Notice text="No season covers this date. The match counts for ratings and the all-time table." />
      )}
    </>
  );
}
