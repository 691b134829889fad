import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { withGroup } from '../components/groups/withGroup';
import { BottomBar } from '../components/layout/BottomBar';
import { ClubhouseTab } from '../screens/tabs/ClubhouseTab';
import { CoachTab } from '../screens/tabs/CoachTab';
import { MatchesTab } from '../screens/tabs/MatchesTab';
import { SettingsTab } from '../screens/tabs/SettingsTab';
import { StandingsTab } from '../screens/tabs/StandingsTab';
import { useChosenGroupId } from '../store/activeGroup';
import { useOnboarding } from '../store/onboarding';

const Tab = createBottomTabNavigator();

// Modules run on first use, so naming a tab only here keeps its code out of the launch.
const Matches = (props) => <MatchesTab {...props} />;
const Standings = (props) => <StandingsTab {...props} />;

export const TABS = [
  { name: 'Clubhouse', path: '', icon: 'clubhouse', component: withGroup(ClubhouseTab) },
  { name: 'Matches', path: 'matches', icon: 'matches', component: withGroup(Matches) },
  { name: 'Standings', path: 'standings', icon: 'standings', component: withGroup(Standings) },
  { name: 'Coach', path: 'coach', icon: 'coach', component: CoachTab },
  { name: 'Settings', path: 'settings', icon: 'settings', component: SettingsTab },
];

const drawBar = (props) => <BottomBar {...props} tabs={TABS} />;

export function HomeTabs({ navigation }) {
  const chosenGroupId = useChosenGroupId();

  useEffect(() => {
    const { invitation } = useOnboarding.getState();
    if (invitation && navigation.isFocused()) navigation.navigate('Join', { code: invitation });
  }, [navigation]);

  return (
    <Tab.Navigator tabBar={drawBar} screenOptions={{ headerShown: false }}>
      {/* Another group starts the tabs afresh, so only the one in view is drawn again. */}
      <Tab.Group navigationKey={chosenGroupId}>
        {TABS.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} options={{ title: name }} />
        ))}
      </Tab.Group>
    </Tab.Navigator>
  );
}
