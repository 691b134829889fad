import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { playersQuery } from '../../hooks/players/queries';
import { useGroups } from '../../hooks/groups/queries';
import { ActiveGroup, ActiveRoster } from '../../hooks/useGroup';
import { activeGroupAmong, useChosenGroupId } from '../../store/activeGroup';
import { buildRoster } from '../../utils/roster';

/** Hands the active group and its players down together, so they always change in one frame. */
export function ActiveGroupProvider({ children }) {
  const chosenId = useChosenGroupId();
  const groups = useGroups().data;
  const listed = activeGroupAmong(groups, chosenId);
  const players = useQuery({ ...playersQuery(listed?.id), enabled: Boolean(listed) }).data;

  const group = useMemo(
    () => (listed ? { ...listed, isAdmin: listed.role === 'admin' } : null),
    [listed],
  );
  const roster = useMemo(() => (players ? buildRoster(players) : null), [players]);

  return (
    <ActiveGroup value={group}>
      <ActiveRoster value={roster}>{children}</ActiveRoster>
    </ActiveGroup>
  );
}
