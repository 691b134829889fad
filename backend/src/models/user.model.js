import { defineModel, nullable, required } from './define.js';

export const User = defineModel('User', 'users', {
  email: required(String),
  displayName: nullable(String),
  hand: nullable(String),
  photoFile: nullable(String),
  analyticsConsent: { type: Boolean, default: false },
  trackingStatus: { type: String, default: 'notAsked' },
  createdAt: { type: Date, default: Date.now },
  // Raised by each transaction that depends on the account, so that two of them can't interleave.
  revision: { type: Number, default: 0 },
});
