import { defineModel, nullable, required } from './define.js';

export const Group = defineModel('Group', 'groups', {
  name: required(String),
  inviteCode: required(String),
  createdBy: required(String),
  clientId: String,
  createdAt: { type: Date, default: Date.now },
  memberCount: { type: Number, default: 0 },
  attendanceSource: nullable(Object),
  // The most courts that a round may use, or null for as many as the players fill.
  courtLimit: nullable(Number),
  // The revision at which matches were last erased outright, by undoing an import.
  erasedAtRevision: Number,
  // Every write raises `revision`. All but writes to matches raise `setupRevision` too.
  revision: { type: Number, default: 1 },
  setupRevision: { type: Number, default: 1 },
});
