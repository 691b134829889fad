import { defineModel, required } from './define.js';

// Only the draw is stored. Winners and status follow from the matches.
export const Tournament = defineModel('Tournament', 'tournaments', {
  groupId: required(String),
  order: required(Number),
  name: required(String),
  teams: [[String]],
  // Both are empty until the tournament starts.
  seeding: [Number],
  slotIds: [String],
});
