import { useEffect, useMemo, useRef } from 'react';
import { useGroupRoster } from '../../hooks/players/queries';
import { useGroups } from '../../hooks/groups/queries';
import { ActiveGroup, ActiveRoster } from '../../hooks/useGroup';
import { activeGroupAmong, chooseGroup, useChosenGroupId } from '../../store/activeGroup';

/** Hands the active group and its players down together, so they always change in one frame. */
export function ActiveGroupProvider({ children }) {
  const chosenId = useChosenGroupId();
  const groups = useGroups().data;
  const listed = activeGroupAmong(groups, chosenId);

  // Losing a group switches to the next as a choice would, with fresh tabs and a new address.
  const shownId = useRef(listed?.id);
  useEffect(() => {
    const hasSwitched = shownId.current && listed && listed.id !== shownId.current;
    if (hasSwitched && listed.id !== chosenId) chooseGroup(listed.id);
    shownId.current = listed?.id;
  }, [listed, chosenId]);

  const group = useMemo(
    () => (listed ? { ...listed, isAdmin: listed.role === 'admin' } : null),
    [listed],
  );
  const roster = useGroupRoster(listed?.id);

  return (
    <ActiveGroup value={group}>
      <ActiveRoster value={roster}>{children}</ActiveRoster>
    </ActiveGroup>
  );
}
