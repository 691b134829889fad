import { Children } from 'react';

const SCORE = /(\d+–\d+)/;
const ONE_LINE = { whiteSpace: 'nowrap' };

const wrapScore = (part, index) =>
  index % 2 === 1 ? (
    <span key={index} style={ONE_LINE}>
      {part}
    </span>
  ) : (
    part
  );

/** By style and not with a word joiner, which would be copied along with the score. */
export const wholeScores = (children) =>
  Children.map(children, (child) =>
    typeof child === 'string' && SCORE.test(child) ? child.split(SCORE).map(wrapScore) : child,
  );
