import { LIMITS } from '@doubles/rules';
import { useSetRound } from '../../hooks/attendance/queries';
import { useAction } from '../../hooks/useAction';
import { Button, Row } from '../ui';

/** Moves the whole group on from `round`, or back. "Next round" stands out once it `isDue`. */
export function RoundButtons({ date, round, isDue }) {
  const move = useAction('Couldn’t change the round', useSetRound());
  const moveTo = (next) => ({
    grow: true,
    disabled: move.isBusy,
    onPress: () => move.run({ date, round: next, from: round }),
  });
  return (
    <Row wrap>
      {round > 1 && <Button kind="secondary" label="Previous round" {...moveTo(round - 1)} />}
      {round < LIMITS.roundsPerDay && (
        <Button kind={isDue ? 'primary' : 'secondary'} label="Next round" {...moveTo(round + 1)} />
      )}
    </Row>
  );
}
