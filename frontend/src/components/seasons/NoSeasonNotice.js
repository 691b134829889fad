import { addDays, openSeasonOn, SEASON_CLOSED_TEXT, seasonsCovering } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useSeasons } from '../../hooks/seasons/queries';
import { useGroup } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { fullDayText } from '../../utils/dayText';
import { Notice } from '../ui';

/** Tells an admin when no open season covers today. */
export function NoSeasonNotice() {
  const navigation = useNavigation();
  const { isAdmin } = useGroup();
  const seasons = useSeasons().data;
  const today = useToday();
  if (!isAdmin || !seasons || openSeasonOn(seasons, today)) return null;

  const [closed] = seasonsCovering(seasons, today);
  const next = openSeasonOn(seasons, addDays(today, 1));
  const remedy = next
    ? `. ${next.name} starts on ${fullDayText(next.startDate)}`
    : ' or start a new season';
  return closed ? (
    <Notice
      icon="calendar"
      title={SEASON_CLOSED_TEXT}
      text={`Today’s matches can’t be recorded until you reopen ${closed.name}${remedy}.`}
      action={{ label: 'Manage seasons', onPress: () => navigation.navigate('Seasons') }}
    />
  ) : (
    <Notice
      icon="calendar"
      title="No season covers today"
      text="Matches still count for ratings, but for no season’s table."
      action={{
        label: 'Start a season',
        onPress: () => navigation.navigate('SeasonForm', { seasonId: 'new' }),
      }}
    />
  );
}
