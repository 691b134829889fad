import { useWindowDimensions } from 'react-native';
import { useRoster } from '../useGroup';
import { COLUMN, SPACE } from '../../styles/tokens';
import { textRoom } from '../../styles/typeScale';
import { fittedName } from '../../utils/nameFit';

const TITLE_SIZE = 22;

/** Gives `nameOf(player)` for a hero's title, where `taken` points of the line go to other things. */
export function useHeroName(taken = 0) {
  const roster = useRoster();
  const width = Math.min(useWindowDimensions().width, COLUMN.maxWidth) - 4 * SPACE.lg - taken;
  return ({ id }) => fittedName(roster, id, width / textRoom(TITLE_SIZE), 2).join(' ');
}
