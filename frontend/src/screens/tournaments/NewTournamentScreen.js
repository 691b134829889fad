import { LIMITS, newTournamentInput } from '@doubles/rules';
import { Page } from '../../components/layout/Page';
import { PairPicker } from '../../components/tournaments/PairPicker';
import { Button, FieldFrame, TextField } from '../../components/ui';
import { useGroupWrite } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useRoster } from '../../hooks/useGroup';
import { postTournament } from '../../services/api/tournaments';
import { countText } from '../../utils/numberText';
import { lacksPartner } from '../../utils/pairing';

const { min, max } = LIMITS.tournamentTeams;

function progressText(teams, roster) {
  const waiting = teams.find(lacksPartner);
  if (waiting) return `Choose a partner for ${roster.teamName(waiting)}`;
  return teams.length < min
    ? `Choose ${countText(min - teams.length, 'more team')}`
    : `${teams.length} teams`;
}

export function NewTournamentScreen({ navigation }) {
  const roster = useRoster();
  const add = useGroupWrite(postTournament);
  const form = useForm({
    schema: newTournamentInput,
    initialValues: { name: '', teams: [] },
    async onSubmit(values) {
      const { id } = await add(values);
      if (navigation.isFocused()) navigation.replace('Tournament', { tournamentId: id });
    },
  });
  useDiscardGuard(form);
  const name = form.field('name');
  const teams = form.field('teams');

  // A long list of players scrolls the name out of sight, so every problem shows by the button.
  const footer = (
    <>
      <FieldFrame
        error={teams.error ?? name.error ?? form.problem}
        hint={progressText(teams.value, roster)}
      />
      <Button label="Create tournament" isBusy={form.isBusy} onPress={form.submit} />
    </>
  );

  return (
    <Page title="New tournament" refreshable={false} footer={footer}>
      <TextField
        label="Tournament name"
        placeholder="Club Cup"
        autoCapitalize="words"
        hint={`Single elimination, for ${min} to ${max} fixed pairs.`}
        {...name}
      />
      <PairPicker teams={teams.value} onChange={teams.onChange} />
    </Page>
  );
}
