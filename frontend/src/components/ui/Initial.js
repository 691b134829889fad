import { Text } from 'react-native';

export const Initial = ({ letter, style }) => (
  <Text allowFontScaling={false} style={style}>
    {letter}
  </Text>
);
