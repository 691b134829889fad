import { ratingText } from '@doubles/rules';
import { useRoster } from '../../hooks/useGroup';
import { useMinute } from '../../hooks/useToday';
import { useMe } from '../../store/account';
import { rankText, recordText } from '../../utils/numberText';
import { firstName } from '../../utils/roster';
import { Hero } from '../ui';

function partOfDay(hour) {
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** The player's rating, with their place and record in `rows`, the season's table. */
export function Greeting({ season, rows }) {
  const me = useMe();
  const row = rows?.find(({ playerId }) => playerId === me.id);
  return (
    <Hero
      eyebrow={season?.name ?? 'All time'}
      title={`Good ${partOfDay(new Date(useMinute()).getHours())}, ${firstName(me)}`}
      stats={[
        { label: 'Rating', value: ratingText(useRoster().get(me.id).rating) },
        { label: 'Rank', value: row ? rankText(row.rank) : '–' },
        { label: 'Won–lost', value: row ? recordText(row) : '–' },
      ]}
    />
  );
}
