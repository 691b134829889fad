import { defineModel, required } from './define.js';

export const SessionLog = defineModel('SessionLog', 'sessionLogs', {
  userId: required(String),
  sessionId: required(String),
  completedAt: { type: Date, default: Date.now },
});
