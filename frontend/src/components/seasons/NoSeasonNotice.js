export const NoSeasonNotice = () => null;
