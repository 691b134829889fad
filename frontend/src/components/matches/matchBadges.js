import { hasUnfinishedSet } from '@doubles/rules';

/** Pill props for whatever sets this match apart. */
export const matchBadges = (match) =>
  [
    match.pendingState === 'pending' && { label: 'Pending', icon: 'pending' },
    match.pendingState === 'held' && { label: 'Needs attention', icon: 'alert', tone: 'loss' },
    hasUnfinishedSet(match.sets) && { label: 'Unfinished' },
    match.tournamentMatchId && { label: 'Tournament', tone: 'gain' },
  ].filter(Boolean);
