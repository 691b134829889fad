import { defineModel, nullable, required } from './define.js';

export const Match = defineModel('Match', 'matches', {
  groupId: required(String),
  clientId: required(String),
  // The group's revision when the match was first accepted, and when it last changed.
  order: required(Number),
  revision: required(Number),
  // Counts edits, so that a stale one can be refused.
  version: required(Number),
  playedOn: required(String),
  // A linked guest's id stays here as it was entered, so that the link can be undone.
  teamA: [String],
  teamB: [String],
  sets: [Object],
  seasonId: nullable(String),
  tournamentMatchId: nullable(String),
  // The suggested court, or the import, that the match came from. Absent from most.
  courtId: String,
  importId: String,
  recordedBy: required(String),
  createdAt: required(Date),
  updatedAt: required(Date),
  deletedAt: nullable(Date),
  deletedBy: nullable(String),
  history: [Object],
});
