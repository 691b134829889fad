import { useNavigation } from '@react-navigation/native';
import { useGroup } from '../../hooks/useGroup';
import { Section } from '../ui';
import { ConnectPrompt } from './ConnectPrompt';
import { SuggestedCourts } from './SuggestedCourts';

const COURTS_SHOWN = 3;

export function TodaysCourts() {
  const navigation = useNavigation();
  const { isAdmin, attendanceSource } = useGroup();
  if (!attendanceSource) return isAdmin && <ConnectPrompt />;

  const onPress = () => navigation.navigate('Matchups');
  return (
    <Section
      title="Today’s courts"
      action={{ label: 'All', accessibilityLabel: 'All matchups', onPress }}
    >
      <SuggestedCourts limit={COURTS_SHOWN} />
    </Section>
  );
}
