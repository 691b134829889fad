import { ActiveRoster, useRoster } from '../../hooks/useGroup';
import { buildRoster } from '../../utils/roster';
import { ResultCard } from '../matches/ResultCard';
import { Section } from '../ui';

/** A preview's first matches as ordinary cards, with the guests that they would bring. */
export function FirstMatches({ preview: { firstMatches, guests } }) {
  const { players } = useRoster();
  if (firstMatches.length === 0) return null;
  const roster = buildRoster([
    ...players,
    ...guests.map((guest) => ({ ...guest, linkedGuests: [] })),
  ]);
  return (
    <Section title="The first matches">
      <ActiveRoster.Provider value={roster}>
        {firstMatches.map((match, index) => (
          <ResultCard key={index} match={match} still />
        ))}
      </ActiveRoster.Provider>
    </Section>
  );
}
