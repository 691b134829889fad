import { roundName } from '@doubles/rules';
import { useMatchList } from '../../hooks/matches/queries';
import { useRounds } from '../../hooks/tournaments/queries';
import { Section, Stack, Text } from '../ui';
import { BracketSlot } from './BracketSlot';

/** The draw, one round under another, so that it reads on a phone with no sideways scrolling. */
export function Bracket({ tournament }) {
  const { matches } = useMatchList();
  const rounds = useRounds();
  const numbers = [...new Set(tournament.matches.map((slot) => slot.round))];

  return numbers.map((number) => {
    const slots = tournament.matches.filter((slot) => slot.round === number);
    return (
      <Section key={number} title={roundName(tournament.matches, number)}>
        {slots.map((slot) => (
          <Stack key={slot.id} gap="xs">
            {slots.length > 1 && (
              <Text kind="eyebrow" tone="muted">
                Match {slot.slot + 1}
              </Text>
            )}
            <BracketSlot
              tournament={tournament}
              slot={slot}
              round={rounds.find(({ id }) => id === slot.id)}
              matches={matches}
            />
          </Stack>
        ))}
      </Section>
    );
  });
}
