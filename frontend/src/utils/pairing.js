export const lacksPartner = (team) => team.length < 2;

/** Takes an entered player out. Anyone else partners whoever is waiting, or starts a new team. */
export function toggleEntrant(teams, playerId) {
  if (teams.flat().includes(playerId)) {
    return teams
      .map((team) => team.filter((id) => id !== playerId))
      .filter((team) => team.length > 0);
  }
  const unpaired = teams.find(lacksPartner);
  if (!unpaired) return [...teams, [playerId]];
  return teams.map((team) => (team === unpaired ? [...team, playerId] : team));
}
