export const NewTournamentScreen = () => null;
