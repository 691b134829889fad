import { Text } from 'react-native';

/** Drawn by a rule in index.html, so the letter stays out of copied text and controls' names. */
export const Initial = ({ letter, style }) => <Text dataSet={{ initial: letter }} style={style} />;
