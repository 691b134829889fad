import { flipSet, hasUnfinishedSet, signedText } from '@doubles/rules';
import { StyleSheet, View } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { emsOf, fittedName, fittedTeam } from '../../utils/nameFit';
import { changeTone } from '../../utils/numberText';
import { PosterText } from './Poster';

// A long pair of names shrinks to this size, and then wraps.
const SMALLEST = 12;

/** `text` and then `cells`, each `{ text, width }` with any of PosterText's props, set to the right. */
export function PosterLine({ lead, text, cells, size, textSize = size, ...look }) {
  const cell = ({ text: figure, width, ...own }, index) => (
    <PosterText key={index} size={size} {...own} style={[styles.cell, { width }, own.style]}>
      {figure}
    </PosterText>
  );
  return (
    <View style={styles.line}>
      {lead && cell({ ...lead, style: styles.lead })}
      <PosterText size={textSize} {...look} style={styles.text}>
        {text}
      </PosterText>
      {cells.map(cell)}
    </View>
  );
}

const widthOf = (cells) => cells.reduce((sum, cell) => sum + cell.width, 0);

/** A line that begins with a player's name, fitted to what the figures leave of `width`. */
export function PlayerLine({ playerId, width, lead, cells, size, ...look }) {
  const room = width - widthOf(cells) - (lead?.width ?? 0);
  const [name] = fittedName(useRoster(), playerId, room / size);
  return <PosterLine lead={lead} text={name} cells={cells} size={size} {...look} />;
}

export const changeCell = (change, size, format = signedText) => ({
  text: format(change),
  width: size * 3.8,
  tone: changeTone(change),
  strong: true,
});

function gamesCell(set, size) {
  const isFinished = set.status === 'completed';
  const isWon = isFinished && set.gamesA > set.gamesB;
  const look = { strong: isWon, tone: isWon ? 'action' : 'muted' };
  if (set.matchTiebreak) return { ...look, text: `[${set.matchTiebreak[0]}]`, width: size * 2.5 };
  return isFinished
    ? { ...look, text: set.gamesA, width: size * 1.05 }
    : { ...look, text: `${set.gamesA}*`, width: size * 1.5 };
}

export const unfinishedNote = (matches) =>
  matches.some(({ sets }) => hasUnfinishedSet(sets)) && '* Unfinished set';

/** A match as on a scoreboard, with its winners on top. */
export function PosterResult({ match, width, size }) {
  const roster = useRoster();
  return (match.winner === 'B' ? ['B', 'A'] : ['A', 'B']).map((side) => {
    const cells = match.sets.map((set) => gamesCell(side === 'A' ? set : flipSet(set), size));
    const isWinner = match.winner === side;
    const room = width - widthOf(cells);
    const team = fittedTeam(roster, match[`team${side}`], room / size);
    return (
      <PosterLine
        key={side}
        text={team}
        textSize={Math.max(SMALLEST, Math.min(size, Math.floor(room / emsOf(team))))}
        cells={cells}
        size={size}
        strong={isWinner}
        tone={isWinner || match.winner === 'none' ? 'text' : 'muted'}
      />
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  lead: { textAlign: 'left' },
  cell: { textAlign: 'right' },
});
