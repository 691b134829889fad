const GROUP_ADDRESS = /^\/groups\/([^/?]+)(.*)$/;

/** Parts `/groups/:groupId/…` into the group and the screen's own path. Others name no group. */
export function splitAddress(address) {
  const [, groupId, path = address] = GROUP_ADDRESS.exec(address) ?? [];
  return { groupId, path };
}

export const addressInGroup = (groupId, path) =>
  `/groups/${groupId}${path.replace(/^\/(?=\?|$)/, '')}`;

/** The navigation state that takes an address through `OpenLinkScreen`. */
export const openLinkState = (address) => ({ routes: [{ name: 'OpenLink', params: { address } }] });
