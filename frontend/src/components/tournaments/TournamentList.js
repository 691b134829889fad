export const TournamentList = () => null;
