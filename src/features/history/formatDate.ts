import { formatLocalDate } from '@/domain/quota';
import type { Messages } from '@/i18n';

/** Formats `date` as "Today", "Yesterday", or a short date that shows the year only when it differs. */
export function formatDate(date: Date, now: Date, localeTag: string, messages: Messages['common']): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (formatLocalDate(date) === formatLocalDate(now)) return messages.today;
  if (formatLocalDate(date) === formatLocalDate(yesterday)) return messages.yesterday;
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(localeTag, { day: 'numeric', month: 'short', year });
}
