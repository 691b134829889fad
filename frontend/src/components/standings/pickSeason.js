import { SEASON_CLOSED_TEXT } from '@doubles/rules';
import { spanText } from '../../utils/dayText';
import { showActionSheet } from '../../store/overlay';

/** Opens the season picker. `onPick` gets a season's id, or null for all time. */
export const pickSeason = (seasons, chosenId, onPick) =>
  showActionSheet('Season', [
    { title: 'All time', isChosen: !chosenId, onPress: () => onPick(null) },
    ...[...seasons]
      .sort((a, b) => b.startDate.localeCompare(a.startDate))
      .map((season) => ({
        title: season.name,
        detail: spanText(season) + (season.status === 'closed' ? ` · ${SEASON_CLOSED_TEXT}` : ''),
        isChosen: season.id === chosenId,
        onPress: () => onPick(season.id),
      })),
  ]);
