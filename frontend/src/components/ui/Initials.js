import { Text } from 'react-native';

export const Initials = ({ letters, style }) => (
  <Text allowFontScaling={false} style={style}>
    {letters}
  </Text>
);
