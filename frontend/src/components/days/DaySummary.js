import { signedText } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useRoster } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { useMe } from '../../store/account';
import { dayText } from '../../utils/dayText';
import { climberOf, dayCountsText } from '../../utils/figureText';
import { recordText } from '../../utils/numberText';
import { matchSentence } from '../../utils/resultText';
import { RATING_CHANGE, WINS_AND_LOSSES } from '../standings/columns';
import { StandingsTable } from '../standings/StandingsTable';
import { UndecidedNote } from '../standings/UndecidedNote';
import { Card, Hero, ListItem, Section, Text } from '../ui';

function Highlights({ day }) {
  const navigation = useNavigation();
  const roster = useRoster();
  const climber = climberOf(day, roster);
  const { upset } = day;
  if (!climber && !upset) return null;
  return (
    <Card list>
      {climber && (
        <ListItem icon="standings" title={climber.title} detail={climber.names}>
          <Text tone="gain" strong style={UNBROKEN}>
            {climber.change}
          </Text>
        </ListItem>
      )}
      {upset && (
        <ListItem
          icon="exercise"
          title="Biggest upset"
          detail={`${matchSentence(upset.match, roster)}, with a ${upset.percent}% chance`}
          onPress={() => navigation.push('Match', { matchId: upset.match.id })}
        />
      )}
    </Card>
  );
}

const UNBROKEN = { flexShrink: 0 };

/** All of a day but the list of its results. */
export function DaySummary({ day }) {
  const myId = useMe().id;
  const mine = day.players.find(({ playerId }) => playerId === myId);
  return (
    <>
      <Hero
        art="day"
        eyebrow={dayCountsText(day)}
        title={dayText(day.date, useToday())}
        stats={
          mine && [
            { label: 'Your change', value: signedText(mine.change) },
            { label: 'Won–lost', value: recordText(mine) },
          ]
        }
      />
      <Highlights day={day} />
      <Section title="Players">
        <StandingsTable
          rows={day.players}
          rankColumn={null}
          columns={WINS_AND_LOSSES}
          lastColumn={RATING_CHANGE}
        />
        <UndecidedNote rows={day.players} matchCount={day.matchCount} />
      </Section>
    </>
  );
}
