import { StyleSheet } from 'react-native';
import { textRoom } from '../../styles/typeScale';
import { Team } from '../players/Team';
import { Row, Stack, Text } from '../ui';

const ON_CARD = { strong: 'text', weak: 'muted' };
const ON_HERO = { strong: 'heroText', weak: 'heroMuted' };

function SetColumn({ set, side, tones }) {
  const [mine, theirs] = side === 'A' ? [set.gamesA, set.gamesB] : [set.gamesB, set.gamesA];
  const isWon = set.status === 'completed' && mine > theirs;
  return (
    <Text
      kind="score"
      tone={isWon ? tones.strong : tones.weak}
      strong={isWon}
      style={[
        styles.games,
        set.matchTiebreak && styles.points,
        set.status !== 'completed' && styles.unfinished,
      ]}
    >
      {set.matchTiebreak ? `[${set.matchTiebreak[side === 'A' ? 0 : 1]}]` : mine}
    </Text>
  );
}

/** The two teams with their games, as on a scoreboard. */
export function ScoreLines({ match, onHero }) {
  const tones = onHero ? ON_HERO : ON_CARD;
  return (
    <Stack gap="sm">
      {['A', 'B'].map((side) => (
        <Row key={side} gap="xs">
          <Team
            ids={match[`team${side}`]}
            isWinner={match.winner === side}
            tone={[side, 'none'].includes(match.winner) ? tones.strong : tones.weak}
            withoutFaces={match.sets.length > 3}
          />
          {match.sets.map((set, index) => (
            <SetColumn key={index} set={set} side={side} tones={tones} />
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  games: { minWidth: textRoom(22), flexShrink: 0, textAlign: 'right' },
  points: { minWidth: textRoom(42) },
  unfinished: { fontStyle: 'italic' },
});
