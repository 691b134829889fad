export * from './analytics.js';
export * from './brackets.js';
export * from './clips.js';
export * from './coach.js';
export * from './corrections.js';
export * from './dates.js';
export * from './days.js';
export * from './duplicates.js';
export * from './elo.js';
export * from './exercises.js';
export * from './inviteCodes.js';
export * from './replay.js';
export * from './limits.js';
export * from './matchups.js';
export * from './membership.js';
export * from './nameList.js';
export * from './names.js';
export * from './nearNames.js';
export * from './records.js';
export * from './rounds.js';
export * from './seasons.js';
export * from './sets.js';
export * from './standings.js';
export * from './stats.js';

// By name, so that the app builds a schema when it is first used and not at launch.
export {
  SIGN_IN_CODE_LENGTH,
  accountChangeInput,
  codeRequestInput,
  profileInput,
  signInInput,
  tidyEmail,
  tidySignInCode,
} from './schemas/account.js';
export {
  analyticsEventInput,
  clipInput,
  coachMessageInput,
  exerciseLogInput,
} from './schemas/activity.js';
export {
  attendanceChangeInput,
  attendanceDayInput,
  attendanceInput,
  attendanceSourceInput,
  matchupsInput,
  roundInput,
} from './schemas/attendance.js';
export { checkInput, fieldProblems } from './schemas/check.js';
export {
  choiceField,
  clientIdField,
  dayField,
  flagField,
  idField,
  isId,
  listField,
  nameField,
  recordOf,
  textField,
  tidied,
  wholeNumberField,
} from './schemas/fields.js';
export {
  GUEST_NAME_TEXT,
  approvalInput,
  claimInput,
  groupChangeInput,
  guestChangeInput,
  guestInput,
  guestLinkInput,
  guestListInput,
  joinInput,
  newGroupInput,
  roleInput,
} from './schemas/groups.js';
export {
  lineUpProblem,
  matchEditInput,
  matchRestoreInput,
  newMatchInput,
} from './schemas/matches.js';
export {
  cursorAt,
  matchListInput,
  playerFilter,
  readCursor,
  seasonFilter,
} from './schemas/queries.js';
export {
  newSeasonInput,
  seasonChangeInput,
  seasonDatesInput,
  seasonDatesProblem,
} from './schemas/seasons.js';
export { dayInput, headToHeadInput, meetingsInput, standingsInput } from './schemas/stats.js';
export {
  awardInput,
  awardProblem,
  newTournamentInput,
  pairsProblem,
  tournamentInput,
} from './schemas/tournaments.js';
