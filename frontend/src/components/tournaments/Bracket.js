import { useMatchList } from '../../hooks/matches/queries';
import { roundText } from '../../utils/bracketText';
import { Section, Stack, Text } from '../ui';
import { BracketSlot } from './BracketSlot';

/** The draw, one round under another, so that it reads on a phone with no sideways scrolling. */
export function Bracket({ tournament }) {
  const { matches } = useMatchList();
  const rounds = [...new Set(tournament.matches.map((slot) => slot.round))];

  return rounds.map((round) => {
    const slots = tournament.matches.filter((slot) => slot.round === round);
    return (
      <Section key={round} title={roundText(tournament, round)}>
        {slots.map((slot) => (
          <Stack key={slot.id} gap="xs">
            {slots.length > 1 && (
              <Text kind="eyebrow" tone="muted">
                Match {slot.slot + 1}
              </Text>
            )}
            <BracketSlot tournament={tournament} slot={slot} matches={matches} />
          </Stack>
        ))}
      </Section>
    );
  });
}
