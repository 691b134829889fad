import { correctionRefusal, SEASON_CLOSED_TEXT } from '@doubles/rules';
import { useMe } from '../../store/account';
import { useGroup, useRoster } from '../useGroup';

const MOST_NAMED = 3;

/** Why the server would refuse this user's edit or delete, and whom to ask: `{ title, text }` or null. */
export function useCorrectionRefusal(match) {
  const { players } = useRoster();
  const me = { userId: useMe().id, role: useGroup().role };
  if (!correctionRefusal(match, me)) return null;

  const names = players
    .filter(({ id, role, active }) => active && !correctionRefusal(match, { userId: id, role }))
    .sort((a, b) => (b.id === match.recordedBy) - (a.id === match.recordedBy))
    .slice(0, MOST_NAMED)
    .map(({ label }) => label);
  const ask = `Ask ${[names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' or ')}.`;
  return match.inClosedSeason
    ? {
        title: SEASON_CLOSED_TEXT,
        text: `Only an admin can change a match in a closed season. ${ask}`,
      }
    : {
        title: 'Not yours to change',
        text: `Only its recorder or an admin can change this match. ${ask}`,
      };
}
