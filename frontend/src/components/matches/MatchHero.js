import { seasonsCovering } from '@doubles/rules';
import { useSeasons } from '../../hooks/seasons/queries';
import { useRoster } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { dayText } from '../../utils/dayText';
import { sidesOf } from '../../utils/resultText';
import { Hero, Pill, Row } from '../ui';
import { matchBadges } from './matchBadges';
import { ScoreLines } from './ScoreLines';

export function MatchHero({ match }) {
  const roster = useRoster();
  const covering = seasonsCovering(useSeasons().data ?? [], match.playedOn);
  const season = covering.find(({ id }) => id === match.seasonId) ?? covering[0];
  const badges = [...matchBadges(match), ...(match.importId ? [{ label: 'Imported' }] : [])];

  return (
    <Hero
      eyebrow={[dayText(match.playedOn, useToday()), season?.name].filter(Boolean).join(' · ')}
      title={
        match.winner === 'none' ? 'No winner' : `${roster.teamName(sidesOf(match).winners)} won`
      }
    >
      <ScoreLines match={match} onHero />
      {badges.length > 0 && (
        <Row wrap>
          {badges.map((badge) => (
            <Pill key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </Hero>
  );
}
