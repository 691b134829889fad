import { Page } from '../../components/layout/Page';
import { ResultCard } from '../../components/matches/ResultCard';
import { pickPlayer } from '../../components/players/pickPlayer';
import { Avatar, Chip, EmptyState, Hero, QueryView, Row, Section, Text } from '../../components/ui';
import { useHeadToHead } from '../../hooks/stats/queries';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { recordText } from '../../utils/numberText';
import { byLabel } from '../../utils/roster';

function Meetings({ title, summary, none, record: { played, matches } }) {
  const partial = played > matches.length ? ` These are the latest ${matches.length}.` : '';
  return (
    <Section title={title}>
      <Text kind="small" tone="muted">
        {matches.length > 0 ? `Played ${played}. ${summary}${partial}` : none}
      </Text>
      {matches.map((match) => (
        <ResultCard key={match.id} match={match} />
      ))}
    </Section>
  );
}

function Comparison({ a, b }) {
  return (
    <QueryView query={useHeadToHead({ playerA: a.id, playerB: b.id })}>
      {({ opponents, partners }) => (
        <>
          <Hero
            eyebrow={`Won–lost for ${a.label}`}
            title={`${a.label} and ${b.label}`}
            stats={[
              { label: 'Against', value: recordText(opponents) },
              { label: 'Together', value: recordText(partners) },
            ]}
          />
          <Meetings
            title="As opponents"
            record={opponents}
            summary={`${a.label} won ${opponents.won}, ${b.label} won ${opponents.lost}.`}
            none="They haven’t played against each other yet."
          />
          <Meetings
            title="As partners"
            record={partners}
            summary={`They won ${partners.won} and lost ${partners.lost}.`}
            none="They haven’t played together yet."
          />
        </>
      )}
    </QueryView>
  );
}

export function HeadToHeadScreen({ navigation, route }) {
  const groupId = useGroup().id;
  const { players } = useRoster();
  const ids = { playerA: useMe().id, ...route.params };
  const [a, b] = [ids.playerA, ids.playerB].map((wanted) =>
    players.find(({ id }) => id === wanted),
  );

  function chip(param, player, other, name) {
    const choose = () =>
      pickPlayer({
        title: name,
        groupId,
        players: players.filter((each) => each !== other).sort(byLabel),
        onPick: ({ id }) => navigation.setParams({ [param]: id }),
      });
    const label = player?.label ?? 'Choose a player';
    return (
      <Chip
        opens
        label={label}
        accessibilityLabel={`${name}: ${label}`}
        leading={player && <Avatar player={player} size={22} />}
        onPress={choose}
      />
    );
  }

  return (
    <Page title="Head-to-head">
      <Row wrap>
        {chip('playerA', a, b, 'First player')}
        {chip('playerB', b, a, 'Second player')}
      </Row>
      {a && b && a !== b ? (
        <Comparison a={a} b={b} />
      ) : (
        <EmptyState
          title="Choose two players"
          text="See how they do against each other, and together."
        />
      )}
    </Page>
  );
}
