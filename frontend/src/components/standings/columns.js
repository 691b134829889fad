import { signedText } from '@doubles/rules';
import { changeColumn, changeTone, ratingColumn } from '../../utils/numberText';

// A column may also have `formatFor(rows)`, whose result `read` is given, and `toneOf(row)`.
const column = (heading, name, help, read, extras) => ({ heading, name, help, read, ...extras });

export const RANK = column(
  '#',
  'Rank',
  'Most wins first, then set difference, then rating. Players level on all three share a rank.',
  (row) => row.rank,
);

export const RECORD_COLUMNS = [
  column(
    'P',
    'Played',
    'Matches with at least one completed set. A match that ends level is played, but neither won nor lost.',
    (row) => row.played,
  ),
  column(
    'W',
    'Won',
    'Matches in which this player’s team took more completed sets.',
    (row) => row.won,
  ),
  column(
    'L',
    'Lost',
    'Matches in which the other team took more completed sets.',
    (row) => row.lost,
  ),
  column(
    'Sets',
    'Set difference',
    'Completed sets won, less those lost. A match tiebreak is one set, and unfinished sets don’t count.',
    (row) => signedText(row.setDifference),
  ),
];

export const RATING = column(
  'Rating',
  'Rating',
  'Everyone starts at 1500. A win is worth up to 32 points: more against a stronger pair, fewer against a weaker one. A season’s table shows ratings as they stood after its last match.',
  (row, format) => format(row.rating),
  { formatFor: (rows) => ratingColumn(rows.map((row) => row.rating)) },
);

export const RATING_CHANGE = column(
  'Change',
  'Rating change',
  'How far this day’s matches moved the player’s rating.',
  (row, format) => format(row.change),
  {
    formatFor: (rows) => changeColumn(rows.map((row) => row.change)),
    toneOf: (row) => changeTone(row.change),
  },
);

export const RATING_RANK = {
  ...RANK,
  help: 'Highest rating first. Players on the same rating share a rank.',
};

export const MATCH_COUNT = column(
  'Matches',
  'Matches',
  'Every match in the scorebook with this player in it, level and unfinished ones too. The more there are, the more a rating means.',
  (row) => row.matchCount,
);

export const WINS_AND_LOSSES = RECORD_COLUMNS.filter(
  ({ heading }) => heading === 'W' || heading === 'L',
);
