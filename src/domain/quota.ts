import type { DailyUsage } from './model';
import type { Plan } from './plan';

/** Formats `date` as YYYY-MM-DD in the device's time zone. */
export function formatLocalDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

export function getNextLocalMidnight(now: Date): Date {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
}

function getUsedCount(usage: DailyUsage | null, now: Date): number {
  return usage?.localDate === formatLocalDate(now) ? usage.count : 0;
}

/** Returns how many extractions are left on the local date of `now`, or null when `plan` has no limit. */
export function getRemainingCount(plan: Plan, usage: DailyUsage | null, now: Date): number | null {
  return plan.dailyLimit === null ? null : Math.max(0, plan.dailyLimit - getUsedCount(usage, now));
}

export function incrementUsage(usage: DailyUsage | null, now: Date): DailyUsage {
  return { localDate: formatLocalDate(now), count: getUsedCount(usage, now) + 1 };
}
