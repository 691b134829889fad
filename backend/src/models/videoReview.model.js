import { defineModel, nullable, required } from './define.js';

// A review is also its own job: one that is "analysing" waits until a server claims it.
export const VideoReview = defineModel('VideoReview', 'videoReviews', {
  userId: required(String),
  stroke: required(String),
  seconds: required(Number),
  mediaType: required(String),
  status: required(String),
  feedback: [String],
  failureReason: nullable(String),
  createdAt: { type: Date, default: Date.now },

  queuedAt: required(Date),
  // From 0 to 1, or null while it waits.
  progress: nullable(Number),
  claim: nullable(String),
  claimedUntil: required(Date),
  // Claims that have not been handed back, which is what a server that dies leaves behind.
  attempts: required(Number),
});
