export const SeasonFormScreen = () => null;
