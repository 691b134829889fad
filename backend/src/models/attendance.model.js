import { defineModel, nullable, required } from './define.js';

export const Attendance = defineModel('Attendance', 'attendance', {
  groupId: required(String),
  date: required(String),
  attendees: [String],
  // When the list last changed.
  updatedAt: nullable(Date),
  // The round on show, counted from 1, and the draw of each so far. A day not yet drawn has neither.
  round: Number,
  rounds: [Object],
});
