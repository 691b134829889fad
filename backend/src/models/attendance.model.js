import { defineModel, required } from './define.js';

export const Attendance = defineModel('Attendance', 'attendance', {
  groupId: required(String),
  date: required(String),
  attendees: [String],
  updatedAt: required(Date),
});
