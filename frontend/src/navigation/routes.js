import { inGroup } from '../components/groups/inGroup';
import { CodeEntryScreen } from '../screens/arrival/CodeEntryScreen';
import { HoldInvitationScreen } from '../screens/arrival/HoldInvitationScreen';
import { ProfileSetupScreen } from '../screens/arrival/ProfileSetupScreen';
import { WelcomeScreen } from '../screens/arrival/WelcomeScreen';
import { CreateGroupScreen } from '../screens/groups/CreateGroupScreen';
import { JoinGroupScreen } from '../screens/groups/JoinGroupScreen';
import { EditMatchScreen } from '../screens/matches/EditMatchScreen';
import { MatchScreen } from '../screens/matches/MatchScreen';
import { RecordMatchScreen } from '../screens/matches/RecordMatchScreen';
import { HomeTabs, TABS } from './HomeTabs';
import { later } from './later';

const route = (name, path, title, component) => ({ name, path, title, component });
const invitation = (component) => route('Join', 'join/:code?', 'Join a group', component);

/** The screens that exist at each stage of signing in. The first of each is where it starts. */
export const ROUTES = {
  signedOut: [
    route('Welcome', 'welcome', 'Welcome', WelcomeScreen),
    route('CodeEntry', 'code', 'Enter your code', CodeEntryScreen),
    invitation(HoldInvitationScreen),
  ],
  needsProfile: [
    route('ProfileSetup', 'setup', 'Your profile', ProfileSetupScreen),
    invitation(HoldInvitationScreen),
  ],
  ready: [
    route('Home', undefined, undefined, HomeTabs),
    invitation(JoinGroupScreen),
    route('CreateGroup', 'new-group', 'Create a group', CreateGroupScreen),
    route(
      'Invite',
      'invite',
      'Invite players',
      inGroup(later('InviteScreen'), { forAdmins: true }),
    ),
    route('GroupSettings', 'group', 'Group', inGroup(later('GroupSettingsScreen'))),
    route('RecordMatch', 'record', 'Record match', inGroup(RecordMatchScreen)),
    route('Match', 'matches/:matchId', 'Match', inGroup(MatchScreen)),
    route('EditMatch', 'matches/:matchId/edit', 'Edit match', inGroup(EditMatchScreen)),
    route(
      'DeletedMatches',
      'deleted-matches',
      'Deleted matches',
      inGroup(later('DeletedMatchesScreen')),
    ),
    route('UnsentMatches', 'unsent-matches', 'Unsent matches', later('UnsentMatchesScreen')),
    route('Player', 'players/:playerId', 'Player', inGroup(later('PlayerScreen'))),
    route('HeadToHead', 'head-to-head', 'Head-to-head', inGroup(later('HeadToHeadScreen'))),
    route('Seasons', 'seasons', 'Seasons', inGroup(later('SeasonsScreen'), { forAdmins: true })),
    route(
      'SeasonForm',
      'seasons/:seasonId',
      'Season',
      inGroup(later('SeasonFormScreen'), { forAdmins: true }),
    ),
    route(
      'NewTournament',
      'new-tournament',
      'New tournament',
      inGroup(later('NewTournamentScreen'), { forAdmins: true }),
    ),
    route('Tournament', 'tournaments/:tournamentId', 'Tournament', inGroup(later('BracketScreen'))),
    route('Matchups', 'matchups', 'Suggested matchups', inGroup(later('MatchupsScreen'))),
    route(
      'Attendance',
      'attendance',
      'Attendance',
      inGroup(later('AttendanceScreen'), { forAdmins: true }),
    ),
    route('CoachChat', 'coach/chat', 'Ask the coach', inGroup(later('CoachChatScreen'))),
    route('Videos', 'videos', 'Video review', later('VideosScreen')),
    route('Video', 'videos/:videoId', 'Video review', later('VideoReviewScreen')),
    route('Exercises', 'exercises', 'Exercises', later('ExercisesScreen')),
    route('Exercise', 'exercises/:sessionId', 'Exercise', later('WorkoutScreen')),
    route('EditProfile', 'profile', 'Your profile', later('EditProfileScreen')),
  ],
};

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Every screen's web address, which also opens it in the phone app under the app's scheme. */
export const ADDRESSES = {
  initialRouteName: 'Home',
  screens: { ...pathsOf(Object.values(ROUTES).flat()), Home: { screens: pathsOf(TABS) } },
};
