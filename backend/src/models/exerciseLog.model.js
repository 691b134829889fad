import { defineModel, required } from './define.js';

export const ExerciseLog = defineModel('ExerciseLog', 'sessionLogs', {
  userId: required(String),
  sessionId: required(String),
  clientId: String,
  completedAt: { type: Date, default: Date.now },
});
