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
    route(
      'Invite',
      'invite',
      'Invite players',
      withGroup(lazyScreen('InviteScreen'), { forAdmins: true }),
    ),
    route('GroupSettings', 'group', 'Group', withGroup(lazyScreen('GroupSettingsScreen'))),
    route('AddGuests', 'add-guests', 'Add guests', withGroup(lazyScreen('AddGuestsScreen'))),
    route('Claim', 'claim', 'Find your name', withGroup(lazyScreen('ClaimScreen'))),
    route('RecordMatch', 'record', 'Record match', withGroup(RecordMatchScreen)),
    route('Match', 'matches/:matchId', 'Match', withGroup(MatchScreen)),
    route('EditMatch', 'matches/:matchId/edit', 'Edit match', withGroup(EditMatchScreen)),
    route(
      'DeletedMatches',
      'deleted-matches',
      'Deleted matches',
      withGroup(lazyScreen('DeletedMatchesScreen')),
    ),
    route('PendingMatches', 'unsent-matches', 'Pending', lazyScreen('PendingMatchesScreen')),
    route(
      'Import',
      'import',
      'Import past matches',
      withGroup(lazyScreen('ImportScreen'), { forAdmins: true }),
    ),
    route('Export', 'export', 'Export history', withGroup(lazyScreen('ExportScreen'))),
    route('Day', 'days/:date', 'The day', withGroup(lazyScreen('DayScreen'))),
    route('Player', 'players/:playerId', 'Player', withGroup(lazyScreen('PlayerScreen'))),
    route('HeadToHead', 'head-to-head', 'Head-to-head', withGroup(lazyScreen('HeadToHeadScreen'))),
    route(
      'Seasons',
      'seasons',
      'Seasons',
      withGroup(lazyScreen('SeasonsScreen'), { forAdmins: true }),
    ),
    route(
      'SeasonForm',
      'seasons/:seasonId',
      'Season',
      withGroup(lazyScreen('SeasonFormScreen'), { forAdmins: true }),
    ),
    route(
      'NewTournament',
      'new-tournament',
      'New tournament',
      withGroup(lazyScreen('NewTournamentScreen'), { forAdmins: true }),
    ),
    route(
      'Tournament',
      'tournaments/:tournamentId',
      'Tournament',
      withGroup(lazyScreen('BracketScreen')),
    ),
    route(
      'EditTournament',
      'tournaments/:tournamentId/edit',
      'Change pairs',
      withGroup(lazyScreen('EditTournamentScreen'), { forAdmins: true }),
    ),
    route('Matchups', 'matchups', 'Suggested matchups', withGroup(lazyScreen('MatchupsScreen'))),
    route(
      'Attendance',
      'attendance',
      'Attendance',
      withGroup(lazyScreen('AttendanceScreen'), { forAdmins: true }),
    ),
    route('CoachChat', 'coach/chat', 'Ask the coach', withGroup(lazyScreen('CoachChatScreen'))),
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
