import { isClosedToNewMatch, SEASON_CLOSED_TEXT, seasonsCovering } from '@doubles/rules';
import { useToday } from '../../hooks/useToday';
import { dayText, spanText } from '../../utils/dayText';
import { seasonOf, swapPartners } from '../../utils/matchDraft';
import { openSheet } from '../../store/overlay';
import { Chip, Notice, Row, Text } from '../ui';
import { promptForDay } from './promptForDay';
import { RoundChip } from './RoundChip';

/** The date, season and tournament round, and the button that swaps partners. */
export function MatchOptions({ form }) {
  const { draft, seasons, isNew, change } = form;
  const today = useToday();
  const { playedOn } = draft;
  const covering = seasonsCovering(seasons, playedOn);
  const season = seasonOf(draft, seasons);
  const isClosed = isNew && isClosedToNewMatch(seasons, { playedOn, seasonId: season?.id });
  const day = dayText(playedOn, today);
  const seasonName = (season ?? covering[0])?.name;

  const chooseDay = () =>
    promptForDay({
      initial: playedOn,
      today,
      seasons,
      // The season and the court belonged to the old date.
      onPick: (picked) =>
        picked !== playedOn &&
        change(() => ({ playedOn: picked, seasonId: undefined, courtId: undefined })),
    });

  const chooseSeason = () =>
    openSheet({
      title: 'Season',
      options: covering.map((each) => ({
        title: each.name,
        detail: each.status === 'closed' ? SEASON_CLOSED_TEXT : spanText(each),
        isChosen: each.id === (season ?? covering[0]).id,
        onPress: () => change(() => ({ seasonId: each.id })),
      })),
      content: (
        <Text kind="small" tone="muted">
          A match counts in every open season that covers its date.
        </Text>
      ),
    });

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
        {!draft.seats.includes(null) && !form.round && (
          <Chip
            icon="swap"
            label="Swap"
            accessibilityLabel="Swap partners"
            onPress={() => change(({ seats }) => ({ seats: swapPartners(seats) }))}
          />
        )}
        <RoundChip form={form} />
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
