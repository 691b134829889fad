import { SEASON_CLOSED_TEXT } from '@doubles/rules';
import { useChangeSeason } from '../../hooks/seasons/queries';
import { useAction } from '../../hooks/useAction';
import { confirm } from '../../store/overlay';
import { matchesText } from '../../utils/numberText';
import { Button, Notice } from '../ui';

const closingQuestion = ({ name }) => ({
  title: `Close ${name}?`,
  message:
    'It takes no new matches, and only admins can correct the ones that it has. You can reopen it later.',
  confirmLabel: 'Close season',
});

const reopeningQuestion = ({ name, lateMatches }) => ({
  title: `Reopen ${name}?`,
  message:
    lateMatches > 0
      ? `${matchesText(lateMatches)} recorded since it closed will join its table.`
      : 'It takes new matches again. None has been recorded on its dates since it closed.',
  confirmLabel: 'Reopen season',
});

/** Closes an open season, or reopens a closed one, after asking. */
export function SeasonStatus({ season }) {
  const change = useAction('Couldn’t change the season', useChangeSeason());
  const action = (question, status) => ({
    label: question.confirmLabel,
    isBusy: change.isBusy,
    onPress: async () => (await confirm(question)) && change.run({ id: season.id, status }),
  });

  return season.status === 'open' ? (
    <Button kind="secondary" {...action(closingQuestion(season), 'closed')} />
  ) : (
    <Notice
      title={SEASON_CLOSED_TEXT}
      text="It takes no new matches."
      action={action(reopeningQuestion(season), 'open')}
    />
  );
}
