import { mayMeasure } from '@doubles/rules';
import { AnalyticsEvent } from '../../models/analyticsEvent.model.js';
import { notAllowed } from '../../utils/HttpError.js';
import { changeAccount } from './lock.js';
import { readProfile } from './profile.service.js';

function refuseUnlessMeasured(user) {
  if (!mayMeasure(user)) throw notAllowed('Analytics are off. They can be turned on in Settings.');
}

export async function confirmConsent(userId) {
  refuseUnlessMeasured(await readProfile(userId));
}

export const recordEvent = (userId, event) =>
  changeAccount(userId, async (user, session) => {
    refuseUnlessMeasured(user);
    await AnalyticsEvent.insertOne({ userId, ...event }, { session });
  });
