import { defineModel, nullable, required } from './define.js';

export const Group = defineModel('Group', 'groups', {
  name: required(String),
  inviteCode: required(String),
  createdBy: required(String),
  clientId: String,
  createdAt: { type: Date, default: Date.now },
  memberCount: { type: Number, default: 0 },
  attendanceSource: nullable(Object),
  // Every write raises `revision`. All but writes to matches raise `setupRevision` too.
  revision: { type: Number, default: 1 },
  setupRevision: { type: Number, default: 1 },
});
