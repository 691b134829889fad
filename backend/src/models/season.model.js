import { defineModel, nullable, required } from './define.js';

export const Season = defineModel('Season', 'seasons', {
  groupId: required(String),
  order: required(Number),
  name: required(String),
  startDate: required(String),
  endDate: required(String),
  status: { type: String, default: 'open' },
  closedAt: nullable(Date),
  // The group's revision at closing. Matches with a higher `order` came late.
  closedAtOrder: nullable(Number),
});
