import { defineModel, nullable, required } from './define.js';

export const CoachMessage = defineModel('CoachMessage', 'coachMessages', {
  userId: required(String),
  groupId: required(String),
  role: required(String),
  // The coach's text holds players as mentions of their ids, so a deleted name goes from it too.
  text: required(String),
  // The players that a reply asks the user to choose from, and the exercise that it points at.
  choices: [String],
  sessionId: nullable(String),
  // Shared by a question and its answer.
  clientId: String,
  createdAt: required(Date),
});
