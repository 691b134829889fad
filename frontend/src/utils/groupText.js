/** What to say of groups that have gone from the player's list. The server does not say why. */
export function lostGroupsText(groups) {
  const names = groups.map(({ name }) => name).join(' or ');
  // Only its last member can delete a group, and they can leave it in no other way.
  const wasAlone = groups.every(({ memberCount }) => memberCount === 1);
  return {
    title: `You are no longer in ${names}`,
    message: wasAlone
      ? 'You were its only member, and it has been deleted on another device.'
      : 'If the group is still going, ask one of its admins for a new invitation, and you will get your matches and rating back.',
  };
}
