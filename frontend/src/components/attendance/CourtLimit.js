import { LIMITS } from '@doubles/rules';
import { useMatchups, useSetRound } from '../../hooks/attendance/queries';
import { useAction } from '../../hooks/useAction';
import { useRoster } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { showActionSheet, showToast } from '../../store/overlay';
import { countText } from '../../utils/numberText';
import { Card, ListItem } from '../ui';

const FEWEST_OFFERED = 4;

const limitText = (limit) => (limit ? countText(limit, 'court') : 'As many as needed');

/** Lets any member say how many courts the group has. */
export function CourtLimit() {
  const date = useToday();
  const matchups = useMatchups(date).data;
  const playerCount = useRoster().players.filter(({ active }) => active).length;
  const setRound = useSetRound();
  const save = useAction('Couldn’t save the number of courts', async (courts) => {
    const { round } = matchups;
    const after = await setRound({ date, round, from: round, courts });
    if (after.courts.some(({ matchId }) => matchId)) showToast('This applies from the next round.');
  });
  if (!matchups) return null;

  const current = matchups.courtLimit ?? null;
  const most = Math.max(FEWEST_OFFERED, current, Math.floor(playerCount / 4));
  const counts = Array.from({ length: Math.min(most, LIMITS.courts) }, (_, index) => index + 1);
  const choose = () =>
    showActionSheet(
      'How many courts do you have?',
      [null, ...counts].map((limit) => ({
        title: limitText(limit),
        isChosen: limit === current,
        onPress: () => limit !== current && save.run(limit),
      })),
    );
  return (
    <Card list>
      <ListItem
        icon="settings"
        title="Courts available"
        detail={limitText(current)}
        disabled={save.isBusy}
        onPress={choose}
      />
    </Card>
  );
}
