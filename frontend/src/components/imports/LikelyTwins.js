import { StyleSheet } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { matchesText } from '../../utils/numberText';
import { Button, Card, Row, Section, Stack, Text } from '../ui';

const SHOWN = 10;

/** Each name that would be a new guest, with who else it may be, until the admin has said. */
function openQuestions(names, choices, roster) {
  const byName = new Map(names.map((person, place) => [person.name, { ...person, place }]));
  const isNew = ({ name, guestOf }) => guestOf === name;
  // A pair from the file is asked about once, from its shorter spelling.
  const leads = (a, b) =>
    (a.name.length - b.name.length || a.matchCount - b.matchCount || b.place - a.place) > 0;

  function offerOf({ playerId, name }, person) {
    if (playerId)
      return { choice: playerId, label: roster.get(playerId).label, where: 'In the group' };
    const other = byName.get(name);
    return isNew(other) && leads(other, person)
      ? { choice: name, label: name, where: `${matchesText(other.matchCount)} in the file` }
      : null;
  }
  return [...byName.values()]
    .filter((person) => isNew(person) && !Object.hasOwn(choices, person.name))
    .map((person) => ({
      ...person,
      offers: person.near.map((near) => offerOf(near, person)).filter(Boolean),
    }))
    .filter(({ offers }) => offers.length > 0);
}

function Twin({ person: { name, matchCount, offers }, onChoose }) {
  return (
    <Card>
      <Row gap="md" style={styles.sides}>
        <Stack gap="none" grow>
          <Text strong>{name}</Text>
          <Text kind="small" tone="muted">
            {matchesText(matchCount)} in the file
          </Text>
          <Row>
            {' '}
            <Button
              kind="link"
              label="Someone else"
              accessibilityLabel={`${name} is someone else`}
              onPress={() => onChoose(name, null)}
            />
          </Row>
        </Stack>
        <Stack gap="sm" grow>
          {offers.map(({ choice, label, where }) => (
            <Stack key={choice} gap="xs">
              <Button
                kind="secondary"
                label={label}
                accessibilityLabel={`${name} is ${label}`}
                onPress={() => onChoose(name, choice)}
              />
              <Text kind="caption" tone="muted" centred>
                {where}
              </Text>
            </Stack>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

export function LikelyTwins({ names, choices = {}, onChoose }) {
  const questions = openQuestions(names, choices, useRoster());
  if (questions.length === 0) return null;
  return (
    <Section title="The same person?">
      <Text kind="small" tone="muted">
        Tap who a name is. One that you leave becomes a new guest.
        {questions.length > SHOWN && ` There are ${questions.length - SHOWN} more after these.`}
      </Text>
      {questions.slice(0, SHOWN).map((person) => (
        <Twin key={person.name} person={person} onChoose={onChoose} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ sides: { alignItems: 'flex-start' } });
