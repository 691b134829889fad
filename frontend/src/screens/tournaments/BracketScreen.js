export const BracketScreen = () => null;
