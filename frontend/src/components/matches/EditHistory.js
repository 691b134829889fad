import { scoreText } from '@doubles/rules';
import { useSeasons } from '../../hooks/seasons/queries';
import { useRoster } from '../../hooks/useGroup';
import { fullDayText, momentText } from '../../utils/dayText';
import { Card, Section, Stack, Text } from '../ui';

const VERBS = { edited: 'Edited', deleted: 'Deleted', restored: 'Restored' };

const roundText = ({ from, to }) => {
  if (!to) return 'Taken out of its tournament';
  return from ? 'Moved to another tournament round' : 'Counted for a tournament round';
};

function differences({ before, after, round }, { teamName }, seasons) {
  if (!before) return [];
  const aspects = {
    Date: ({ playedOn }) => fullDayText(playedOn),
    Players: ({ teamA, teamB }) => `${teamName(teamA)} v ${teamName(teamB)}`,
    Score: ({ sets }) => scoreText(sets),
    Season: ({ seasonId }) => seasons.find(({ id }) => id === seasonId)?.name ?? 'none',
  };
  return Object.entries(aspects)
    .filter(([, read]) => read(before) !== read(after))
    .map(([name, read]) => `${name}: ${read(before)} → ${read(after)}`)
    .concat(round ? roundText(round) : []);
}

/** Who changed what, and when. */
export function EditHistory({ history }) {
  const roster = useRoster();
  const seasons = useSeasons().data ?? [];
  if (!history?.length) return null;
  return (
    <Section title="Changes">
      <Card>
        {history.map((entry, index) => (
          <Stack key={index} gap="none">
            <Text kind="small" strong>
              {VERBS[entry.action]} by {roster.get(entry.by).label}, {momentText(entry.at)}
            </Text>
            {differences(entry, roster, seasons).map((line) => (
              <Text key={line} kind="small" tone="muted">
                {line}
              </Text>
            ))}
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
