import { SEASON_CLOSED_TEXT, latestSeasonsFirst } from '@doubles/rules';
import { spanText } from '../../utils/dayText';
import { showActionSheet } from '../../store/overlay';

/** Stands for all time in an address, where no season at all means today's. */
export const ALL_TIME = 'all';

/** Opens the season picker. `onPick` gets a season's id, or null for all time. */
export const pickSeason = (seasons, chosenId, onPick) =>
  showActionSheet('Season', [
    { title: 'All time', isChosen: !chosenId, onPress: () => onPick(null) },
    ...latestSeasonsFirst(seasons).map((season) => ({
      title: season.name,
      detail: spanText(season) + (season.status === 'closed' ? ` · ${SEASON_CLOSED_TEXT}` : ''),
      isChosen: season.id === chosenId,
      onPress: () => onPick(season.id),
    })),
  ]);
