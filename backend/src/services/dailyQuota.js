import { addDays, utcDay } from '@doubles/rules';
import { refundQuotas, spendQuotas } from './quota.service.js';

/** Runs `work` as one of an account's uses in this UTC day. Work that fails uses none. */
export async function withinDailyQuota(userId, allowance, work) {
  const today = utcDay(Date.now());
  const windowMs = Date.parse(addDays(today, 1)) - Date.now();
  const quotas = [{ ...allowance, subject: `${userId}:${today}`, windowMs }];
  await spendQuotas(quotas);
  try {
    return await work();
  } catch (error) {
    await refundQuotas(quotas);
    throw error;
  }
}
