import { Text } from 'react-native';

/** Drawn by a rule in index.html, so the letters stay out of copied text and controls' names. */
export const Initials = ({ letters, style }) => (
  <Text dataSet={{ initial: letters }} style={style} />
);
