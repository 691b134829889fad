import { useGroup, useRoster } from '../../hooks/useGroup';
import { closeSheet, openSheet } from '../../store/overlay';
import { countText, matchesText } from '../../utils/numberText';
import { PlayerList } from '../players/PlayerList';
import { Button, Card, ListItem, Section, Stack, useFirstRows } from '../ui';

function whoText({ name, playerId, guestOf }, roster) {
  if (playerId) return `${roster.get(playerId).label}, in the group`;
  return guestOf === name ? 'New guest' : `Same as ${guestOf}`;
}

/** Every name in the file and who it will be. Tapping one changes that. */
export function FileNames({ names, onChoose }) {
  const groupId = useGroup().id;
  const roster = useRoster();
  const [shown, showAll] = useFirstRows([...names].sort((a, b) => a.name.localeCompare(b.name)));
  if (names.length === 0) return null;

  function ask({ name }) {
    const choose = (choice) => {
      closeSheet();
      onChoose(name, choice);
    };
    const inFile = names
      .filter((other) => other.guestOf === other.name && other.name !== name)
      .map((other) => ({
        id: other.name,
        label: other.name,
        displayName: other.name,
        isInFile: true,
      }));
    openSheet({
      title: `Who is ${name}?`,
      groupId,
      content: (
        <Stack>
          <Button
            kind="secondary"
            icon="addPerson"
            label="A new guest"
            onPress={() => choose(null)}
          />
          <PlayerList
            players={[...roster.players, ...inFile]}
            detail={({ isInFile }) => (isInFile ? 'In the file' : 'In the group')}
            trailing={() => null}
            onPick={({ id }) => choose(id)}
          />
        </Stack>
      ),
    });
  }

  return (
    <Section title={countText(names.length, 'name')}>
      <Card list>
        {shown.map((person) => (
          <ListItem
            key={person.name}
            title={person.name}
            detail={`${whoText(person, roster)} · ${matchesText(person.matchCount)}`}
            onPress={() => ask(person)}
          />
        ))}
        {showAll}
      </Card>
    </Section>
  );
}
