export const LIMITS = {
  groupsPerUser: 20,
  playersPerGroup: 500,
  setsPerMatch: 5,
  gamesPerSet: 7,
  tiebreakPoints: 99,
  signInAttempts: 5,
  pastedInvitation: 2000,
  tournamentTeams: { min: 4, max: 16 },
  personName: { min: 2, max: 30 },
  groupName: { min: 3, max: 40 },
  eventName: { min: 1, max: 40 },
};
