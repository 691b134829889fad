import { Page } from '../../components/layout/Page';
import { resultList } from '../../components/matches/resultList';
import { HeadToHeadFilters } from '../../components/players/HeadToHeadFilters';
import { MeetingRecord } from '../../components/players/MeetingRecord';
import { useHeroName } from '../../hooks/players/useHeroName';
import { HeadToHeadShare } from '../../components/share/HeadToHeadShare';
import { shareAction } from '../../components/share/ShareButtons';
import { EmptyState, Hero, QueryView, Segmented } from '../../components/ui';
import { useSeasons } from '../../hooks/seasons/queries';
import { useHeadToHead, useMeetings } from '../../hooks/stats/queries';
import { useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { recordText } from '../../utils/numberText';

const TITLE = 'Head-to-head';
const KINDS = [
  { value: 'opponents', label: 'As opponents', none: 'They haven’t played against each other' },
  { value: 'partners', label: 'As partners', none: 'They haven’t played together' },
];

/** The kind asked for, or else the first that has any matches. */
const kindToShow = (as, records) =>
  KINDS.find(({ value }) => value === as) ??
  KINDS.find(({ value }) => records?.[value].matchCount > 0) ??
  KINDS[0];

function Comparison({ a, b, season, as, onKind, children }) {
  const filters = { playerA: a.id, playerB: b.id, seasonId: season?.id };
  const query = useHeadToHead(filters);
  const nameOf = useHeroName();
  const records = query.data;
  const kind = kindToShow(as, records);
  const record = records?.[kind.value];
  const meetings = useMeetings(filters, kind.value, query);

  return (
    <Page
      title={TITLE}
      action={
        record?.matchCount > 0 &&
        shareAction(
          'this head-to-head',
          <HeadToHeadShare a={a} b={b} season={season} as={kind.value} {...records} />,
        )
      }
      list={resultList(meetings)}
    >
      {children}
      <QueryView query={query}>
        {({ opponents, partners }) => (
          <>
            <Hero
              art="rivals"
              eyebrow={`Won–lost for ${nameOf(a)}`}
              title={`${nameOf(a)} and ${nameOf(b)}`}
              stats={[
                { label: 'Against', value: recordText(opponents) },
                { label: 'Together', value: recordText(partners) },
              ]}
            />
            <Segmented label="Meetings" options={KINDS} value={kind.value} onChange={onKind} />
            {record.matchCount > 0 ? (
              <MeetingRecord a={a} b={b} as={kind.value} record={record} />
            ) : (
              <EmptyState
                title="No matches here"
                text={`${kind.none} ${season ? `in ${season.name}` : 'yet'}.`}
              />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}

export function HeadToHeadScreen({ navigation, route }) {
  const roster = useRoster();
  const seasons = useSeasons().data ?? [];
  const { playerA, playerB, seasonId, as } = { playerA: useMe().id, ...route.params };
  // Through `get`, since a shared link may name a guest who has since become a member.
  const [a, b] = [playerA, playerB].map((id) =>
    roster.players.find((player) => player === roster.get(id)),
  );
  const season = seasons.find(({ id }) => id === seasonId);
  const filters = (
    <HeadToHeadFilters
      a={a}
      b={b}
      seasons={seasons}
      season={season}
      onChange={navigation.setParams}
    />
  );

  if (!a || !b || a === b) {
    return (
      <Page title={TITLE}>
        {filters}
        <EmptyState
          title="Choose two players"
          text="See how they do against each other, and together."
        />
      </Page>
    );
  }
  return (
    <Comparison
      a={a}
      b={b}
      season={season}
      as={as}
      onKind={(kind) => navigation.setParams({ as: kind })}
    >
      {filters}
    </Comparison>
  );
}
