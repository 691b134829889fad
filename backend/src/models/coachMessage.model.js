import { defineModel, nullable, required } from './define.js';

export const CoachMessage = defineModel('CoachMessage', 'coachMessages', {
  userId: required(String),
  groupId: required(String),
  role: required(String),
  // It holds players as mentions of their ids: all in an answer, and `playerId` in a question.
  text: required(String),
  playerId: String,
  // What an answer offers: players to choose from, questions to tap, an exercise or another screen.
  choices: [String],
  suggestions: [String],
  sessionId: nullable(String),
  link: nullable(String),
  // The topic and players of an answer as JSON, which the next question may lean on.
  memory: String,
  // Shared by a question and its answer.
  clientId: String,
  createdAt: required(Date),
});
