import { defineModel, required } from './define.js';

// The id is the quota's name and its subject.
export const Quota = defineModel('Quota', 'quotas', {
  used: required(Number),
  expiresAt: required(Date),
});
