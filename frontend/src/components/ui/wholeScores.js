import { Children } from 'react';

const WORD_JOINER = '\u2060';

/** Text in which no line can break inside a score such as "6–3". */
export const wholeScores = (children) =>
  Children.map(children, (child) =>
    typeof child === 'string' ? child.replace(/(\d)–(?=\d)/g, `$1–${WORD_JOINER}`) : child,
  );
