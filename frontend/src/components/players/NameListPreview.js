import { GUEST_NAME_TEXT } from '@doubles/rules';
import { Card, Icon, ListItem, Section, useFirstRows } from '../ui';

const TITLES = { new: 'New to the group', there: 'Already here', other: 'Left out' };

const sectionOf = ({ status }) => (status in TITLES ? status : 'other');

function remarkOn({ name, status, player }, isTicked) {
  if (status === 'unfit') return GUEST_NAME_TEXT;
  if (status === 'new') return player && `Untick if this is ${player.label}`;
  if (status === 'aside') return 'Not part of the list';
  if (isTicked) return 'Will be added as a different person';
  if (status === 'repeated') return 'Listed twice. Tick if there are two.';
  const alias = player.label === name ? '' : `Here as ${player.label}. `;
  return `${alias}${player.active ? '' : 'No longer playing. '}Tick if this is someone else.`;
}

function Entry({ entry, isTicked, onToggle }) {
  const detail = remarkOn(entry, isTicked);
  if (entry.status === 'unfit')
    return <ListItem icon="alert" tone="loss" title={entry.name} detail={detail} />;
  return (
    <ListItem
      role="checkbox"
      aria-checked={isTicked}
      title={entry.name}
      detail={detail}
      leading={<Icon name={isTicked ? 'ticked' : 'unticked'} size={22} tone="action" />}
      onPress={() => onToggle(entry)}
    >
      {null}
    </ListItem>
  );
}

function Entries({ title, entries, isTicked, onToggle }) {
  const [shown, showAll] = useFirstRows(entries);
  if (entries.length === 0) return null;
  return (
    <Section title={`${title} (${entries.length})`}>
      <Card list>
        {shown.map((entry) => (
          <Entry key={entry.id} entry={entry} isTicked={isTicked(entry)} onToggle={onToggle} />
        ))}
        {showAll}
      </Card>
    </Section>
  );
}

/** A pasted list's names as tick boxes. The short lists that need a look come before the long one. */
export function NameListPreview({ entries, ...ticks }) {
  return ['other', 'there', 'new'].map((section) => (
    <Entries
      key={section}
      title={TITLES[section]}
      entries={entries.filter((entry) => sectionOf(entry) === section)}
      {...ticks}
    />
  ));
}
