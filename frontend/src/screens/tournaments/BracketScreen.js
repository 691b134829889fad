import { Page } from '../../components/layout/Page';
import { ShareCupButton } from '../../components/share/ShareButtons';
import { Bracket } from '../../components/tournaments/Bracket';
import { DraftEntries } from '../../components/tournaments/DraftEntries';
import { MissingTournament } from '../../components/tournaments/MissingTournament';
import { TOURNAMENT_STATUSES } from '../../components/tournaments/statuses';
import { Button, Hero, Text } from '../../components/ui';
import { useDeleteTournament, useTournament } from '../../hooks/tournaments/queries';
import { useShowTournaments } from '../../hooks/tournaments/useShowTournaments';
import { useAction } from '../../hooks/useAction';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { confirm } from '../../store/overlay';

function DeleteButton({ tournament }) {
  const deleteTournament = useDeleteTournament();
  const showAll = useShowTournaments();
  const remove = useAction('Couldn’t delete the tournament', () =>
    deleteTournament(tournament.id).then(showAll),
  );
  const question = {
    title: `Delete ${tournament.name}?`,
    message: 'Its teams and draw are deleted for good.',
    confirmLabel: 'Delete tournament',
    destructive: true,
  };
  return (
    <Button
      kind="dangerLink"
      label="Delete tournament"
      isBusy={remove.isBusy}
      onPress={async () => (await confirm(question)) && remove.run()}
    />
  );
}

function Overview({ tournament }) {
  const { isAdmin } = useGroup();
  const { teamName } = useRoster();
  const { name, status, teams, championIndex, matches } = tournament;
  return (
    <>
      <Hero
        art={status === 'finished' ? 'cup' : undefined}
        eyebrow={`${TOURNAMENT_STATUSES[status].label} · ${teams.length} teams`}
        title={name}
      >
        {status === 'finished' && (
          <Text kind="heading" tone="ball">
            Champions: {teamName(teams[championIndex])}
          </Text>
        )}
      </Hero>
      {status === 'finished' && <ShareCupButton tournament={tournament} />}
      {status === 'draft' ? (
        <DraftEntries tournament={tournament} />
      ) : (
        <Bracket tournament={tournament} />
      )}
      {isAdmin && !matches.some((slot) => slot.matchId ?? slot.partMatchId) && (
        <DeleteButton tournament={tournament} />
      )}
    </>
  );
}

export function BracketScreen({ route }) {
  const tournament = useTournament(route.params.tournamentId);
  return (
    // The final is at the foot and the champions at the top, which a new key scrolls back to.
    <Page key={tournament?.championIndex} title="Tournament">
      {tournament ? <Overview tournament={tournament} /> : <MissingTournament />}
    </Page>
  );
}
