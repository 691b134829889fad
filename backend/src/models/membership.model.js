import { defineModel, nullable, required } from './define.js';

// One for each member and each guest, kept after they leave.
export const Membership = defineModel('Membership', 'memberships', {
  groupId: required(String),
  // A member's user id, or an id of a guest's own.
  playerId: required(String),
  role: { type: String, default: 'member' },
  active: { type: Boolean, default: true },
  // The group's revision at the first join.
  order: required(Number),
  joinedAt: { type: Date, default: Date.now },
  activeSince: { type: Date, default: Date.now },
  leftOn: nullable(String),
  // The invite code at the time of a removal, which does not let them back in.
  barredCode: nullable(String),
  guestName: nullable(String),
  // Of the request, or the import, that added a guest.
  clientId: String,
  importId: String,
  // The member, or the other guest, that a guest turned out to be.
  linkedTo: nullable(String),
  // The guest that a member says they are, and one that they were refused and have yet to hear of.
  claimedGuestId: nullable(String),
  declinedGuestId: nullable(String),
  coachQuestions: { type: Number, default: 0 },
});
