import { COLUMN, SPACE } from '../../styles/tokens';
import { textRoom } from '../../styles/typeScale';
import { emsOf } from '../../utils/nameFit';

export const FACE = 26;
const CHARACTER = 8.5;
const NAME_SIZE = 14;
const NARROWEST_NAME_EMS = 5.5;
// The page's gutters, and the card's border and padding.
const FRAME = 2 * (SPACE.lg + 1 + SPACE.md);

/**
 * Shares a table's width between `columns` of figures, each `{ heading, texts }`, and the players'
 * `labels`. Spacing and then faces give way to names. If that is not enough, `isStacked` puts each
 * name on a line of its own, above its figures.
 */
export function tableLayout(windowWidth, { rank, columns, labels }) {
  const width = Math.min(windowWidth, COLUMN.maxWidth) - FRAME;
  const widthOf = ({ heading, texts }, gap) =>
    textRoom(
      Math.max(2, heading.length - 1, ...texts.map((text) => text.length)) * CHARACTER + gap,
    );
  const rankWidth = rank ? widthOf(rank, 6) : 0;
  const longestWord = Math.max(0, ...labels.flatMap((label) => label.split(' ')).map(emsOf));

  function arranged(gap, hasFaces) {
    const widths = columns.map((column) => widthOf(column, gap));
    const taken = widths.reduce(
      (sum, each) => sum + each,
      rankWidth + (hasFaces ? FACE + SPACE.sm : 0),
    );
    return { rankWidth, widths, hasFaces, nameEms: (width - taken) / textRoom(NAME_SIZE) };
  }

  const tightest = arranged(6, false);
  const fitting = [arranged(14, true), arranged(9, true), arranged(14, false), tightest].find(
    ({ nameEms }) => nameEms >= longestWord,
  );
  if (fitting || tightest.nameEms >= NARROWEST_NAME_EMS) return fitting ?? tightest;
  return { ...tightest, isStacked: true, nameEms: (width - rankWidth) / textRoom(NAME_SIZE) };
}
