import { View } from 'react-native';
import { themedStyles } from '../../styles/scheme';

/** A rule between two teams, whose long names would otherwise read as one list of four. */
export const NetLine = () => <View style={useStyles().line} />;

const useStyles = themedStyles((palette) => ({
  line: { height: 1, backgroundColor: palette.line },
}));
