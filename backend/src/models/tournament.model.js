import { defineModel, required } from './define.js';

// Only the draw and its awards are stored. Winners and status follow from those and the matches.
export const Tournament = defineModel('Tournament', 'tournaments', {
  groupId: required(String),
  clientId: String,
  order: required(Number),
  name: required(String),
  teams: [[String]],
  // Both are empty until the tournament starts.
  seeding: [Number],
  slotIds: [String],
  // Each is `{ slotId, teamIndex, by }`: a team sent through whatever the score.
  awards: [Object],
});
