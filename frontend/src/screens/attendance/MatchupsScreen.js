export const MatchupsScreen = () => null;
