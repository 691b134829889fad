import { withGroup } from '../components/groups/withGroup';
import { CodeEntryScreen } from '../screens/onboarding/CodeEntryScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { CreateGroupScreen } from '../screens/groups/CreateGroupScreen';
import { JoinGroupScreen } from '../screens/groups/JoinGroupScreen';
import { EditMatchScreen } from '../screens/matches/EditMatchScreen';
import { MatchScreen } from '../screens/matches/MatchScreen';
import { RecordMatchScreen } from '../screens/matches/RecordMatchScreen';
import { HomeTabs, TABS } from './HomeTabs';
import { lazyScreen } from './lazyScreen';

const route = (name, path, title, component) => ({ name, path, title, component });
const groupRoute = (name, path, title, screen) => route(name, path, title, withGroup(screen));
const adminRoute = (name, path, title, screen) =>
  route(name, path, title, withGroup(screen, { forAdmins: true }));

/** The screens that exist at each stage of signing in. The first of each is where it starts. */
export const ROUTES = {
  signedOut: [
    route('Welcome', 'welcome', 'Welcome', WelcomeScreen),
    route('CodeEntry', 'code', 'Enter your code', CodeEntryScreen),
  ],
  needsProfile: [route('ProfileSetup', 'setup', 'Your profile', ProfileSetupScreen)],
  ready: [
    route('Home', undefined, undefined, HomeTabs),
    route('Join', 'join/:code?', 'Join a group', JoinGroupScreen),
    route('CreateGroup', 'new-group', 'Create a group', CreateGroupScreen),
    adminRoute('Invite', 'invite', 'Invite players', lazyScreen('InviteScreen')),
    groupRoute('GroupSettings', 'group', 'Group', lazyScreen('GroupSettingsScreen')),
    groupRoute('AddGuests', 'add-guests', 'Add guests', lazyScreen('AddGuestsScreen')),
    groupRoute('Claim', 'claim', 'Find your name', lazyScreen('ClaimScreen')),
    groupRoute('RecordMatch', 'record', 'Record match', RecordMatchScreen),
    groupRoute('Match', 'matches/:matchId', 'Match', MatchScreen),
    groupRoute('EditMatch', 'matches/:matchId/edit', 'Edit match', EditMatchScreen),
    groupRoute(
      'DeletedMatches',
      'deleted-matches',
      'Deleted matches',
      lazyScreen('DeletedMatchesScreen'),
    ),
    route('PendingMatches', 'unsent-matches', 'Pending', lazyScreen('PendingMatchesScreen')),
    adminRoute('Import', 'import', 'Import past matches', lazyScreen('ImportScreen')),
    groupRoute('Export', 'export', 'Export history', lazyScreen('ExportScreen')),
    groupRoute('Day', 'days/:date', 'The day', lazyScreen('DayScreen')),
    groupRoute('Player', 'players/:playerId', 'Player', lazyScreen('PlayerScreen')),
    groupRoute('HeadToHead', 'head-to-head', 'Head-to-head', lazyScreen('HeadToHeadScreen')),
    adminRoute('Seasons', 'seasons', 'Seasons', lazyScreen('SeasonsScreen')),
    adminRoute('SeasonForm', 'seasons/:seasonId', 'Season', lazyScreen('SeasonFormScreen')),
    adminRoute(
      'NewTournament',
      'new-tournament',
      'New tournament',
      lazyScreen('NewTournamentScreen'),
    ),
    groupRoute(
      'Tournament',
      'tournaments/:tournamentId',
      'Tournament',
      lazyScreen('BracketScreen'),
    ),
    adminRoute(
      'EditTournament',
      'tournaments/:tournamentId/edit',
      'Change pairs',
      lazyScreen('EditTournamentScreen'),
    ),
    groupRoute('Matchups', 'matchups', 'Suggested matchups', lazyScreen('MatchupsScreen')),
    adminRoute('Attendance', 'attendance', 'Attendance', lazyScreen('AttendanceScreen')),
    groupRoute('CoachChat', 'coach/chat', 'Ask the coach', lazyScreen('CoachChatScreen')),
    route('Videos', 'videos', 'Video review', lazyScreen('VideosScreen')),
    route('Video', 'videos/:videoId', 'Video review', lazyScreen('VideoReviewScreen')),
    route('Exercises', 'exercises', 'Exercises', lazyScreen('ExercisesScreen')),
    route('Exercise', 'exercises/:sessionId', 'Exercise', lazyScreen('ExerciseScreen')),
    route('EditProfile', 'profile', 'Your profile', lazyScreen('EditProfileScreen')),
  ],
};

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Every screen's web address, which also opens it in the phone app under the app's scheme. */
export const LINKING_CONFIG = {
  initialRouteName: 'Home',
  screens: { ...pathsOf(Object.values(ROUTES).flat()), Home: { screens: pathsOf(TABS) } },
};
