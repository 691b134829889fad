import { explainResult, ratingText, signedText, workingText } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { themedStyles } from '../../styles/scheme';
import { RADIUS } from '../../styles/tokens';
import { textRoom, useIsRoomy } from '../../styles/typeScale';
import { ratingColumn } from '../../utils/numberText';
import { noWinnerText, sidesOf } from '../../utils/resultText';
import { Avatar, Card, ListItem, Section, Text } from '../ui';

function ChangeRow({ change: { userId, before, after }, format }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const player = useRoster().get(userId);
  const moved = signedText(after - before);
  const steps = `${format(before)} → ${format(after)}`;
  const isRoomy = useIsRoomy();
  return (
    <ListItem
      leading={<Avatar player={player} />}
      title={player.label}
      detail={!isRoomy && steps}
      accessibilityLabel={`${player.label}: from ${ratingText(before)} to ${ratingText(after)}, ${moved}`}
      content="figures"
      onPress={() => navigation.push('Player', { playerId: userId })}
    >
      {isRoomy && (
        <Text kind="small" tone="muted" style={styles.figures}>
          {steps}
        </Text>
      )}
      <Text
        kind="small"
        tone={after < before ? 'loss' : 'gain'}
        strong
        style={[styles.figures, styles.moved]}
      >
        {moved}
      </Text>
    </ListItem>
  );
}

function Working({ match }) {
  const styles = useStyles();
  const { winners, losers } = sidesOf(match);
  const ratingsOf = (team) =>
    team.map((id) => match.ratingChanges.find(({ userId }) => userId === id).before);
  const working = explainResult(ratingsOf(winners), ratingsOf(losers));

  return (
    <Card>
      <Text strong>Why {working.points}?</Text>
      <View style={styles.track}>
        <View style={[styles.chance, { width: `${working.percent}%` }]} />
      </View>
      <Text kind="small" tone="muted">
        {workingText(working, useRoster().teamName(winners))}
      </Text>
    </Card>
  );
}

/** Each player's rating before and after a saved match, and the arithmetic behind it. */
export function RatingChanges({ match }) {
  const changes = match.ratingChanges;
  const format = ratingColumn(changes.flatMap(({ before, after }) => [before, after]));
  return (
    <Section title="Rating changes">
      {changes.length === 0 ? (
        <Card>
          <Text tone="muted">{noWinnerText(match.sets)}</Text>
        </Card>
      ) : (
        <>
          <Card list>
            {changes.map((change) => (
              <ChangeRow key={change.userId} change={change} format={format} />
            ))}
          </Card>
          <Working match={match} />
        </>
      )}
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  figures: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  moved: { minWidth: textRoom(40), textAlign: 'right' },
  track: { height: 8, borderRadius: RADIUS.round, backgroundColor: palette.line },
  chance: { height: 8, borderRadius: RADIUS.round, backgroundColor: palette.action },
}));
