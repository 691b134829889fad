import { LIMITS, tournamentInput } from '@doubles/rules';
import { Page } from '../../components/layout/Page';
import { PairPicker } from '../../components/tournaments/PairPicker';
import { MissingTournament } from '../../components/tournaments/MissingTournament';
import { Button, EmptyState, FieldFrame, TextField } from '../../components/ui';
import {
  useAddTournament,
  useEditTournament,
  useTournament,
} from '../../hooks/tournaments/queries';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useRoster } from '../../hooks/useGroup';
import { countText } from '../../utils/numberText';
import { lacksPartner } from '../../utils/pairing';

const { min, max } = LIMITS.tournamentTeams;

function progressText(teams, roster) {
  const unpaired = teams.find(lacksPartner);
  if (unpaired) return `Choose a partner for ${roster.teamName(unpaired)}`;
  return teams.length < min
    ? `Choose ${countText(min - teams.length, 'more team')}`
    : `${teams.length} teams`;
}

function TournamentForm({ title, submitLabel, initialValues, onSubmit }) {
  const roster = useRoster();
  const form = useForm({ schema: tournamentInput, initialValues, onSubmit });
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
      <Button label={submitLabel} isBusy={form.isBusy} onPress={form.submit} />
    </>
  );

  return (
    <Page title={title} refreshable={false} footer={footer}>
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

export function NewTournamentScreen({ navigation }) {
  const add = useAddTournament();
  return (
    <TournamentForm
      title="New tournament"
      submitLabel="Create tournament"
      initialValues={{ name: '', teams: [] }}
      onSubmit={async (values) => {
        const { id } = await add(values);
        if (navigation.isFocused()) navigation.replace('Tournament', { tournamentId: id });
      }}
    />
  );
}

export function EditTournamentScreen({ navigation, route }) {
  const { tournamentId } = route.params;
  const tournament = useTournament(tournamentId);
  const edit = useEditTournament();
  const showTournament = () => navigation.popTo('Tournament', { tournamentId });

  if (tournament?.status !== 'draft') {
    return (
      <Page title="Change pairs">
        {tournament ? (
          <EmptyState title="The draw is made" text="A pair that can’t play gives a walkover.">
            <Button label="See the tournament" onPress={showTournament} />
          </EmptyState>
        ) : (
          <MissingTournament />
        )}
      </Page>
    );
  }
  return (
    <TournamentForm
      title="Change pairs"
      submitLabel="Save changes"
      initialValues={{ name: tournament.name, teams: tournament.teams }}
      onSubmit={async (values) => {
        await edit({ id: tournamentId, ...values });
        if (navigation.isFocused()) showTournament();
      }}
    />
  );
}
