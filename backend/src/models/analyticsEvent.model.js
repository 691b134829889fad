import { defineModel, nullable, required } from './define.js';

export const AnalyticsEvent = defineModel('AnalyticsEvent', 'analyticsEvents', {
  userId: required(String),
  name: required(String),
  detail: nullable(String),
  createdAt: { type: Date, default: Date.now },
});
