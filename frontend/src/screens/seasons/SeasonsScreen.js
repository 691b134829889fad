export const SeasonsScreen = () => null;
