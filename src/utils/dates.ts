import {common as commonStrings} from 'i18n/en/common';
import {interpolate} from 'i18n/interpolate';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const dayFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
});
const dayAndYearFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});

/** "Jan 10", with the year when it is not the current one. */
export function formatDate(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  const isCurrentYear = date.getFullYear() === now.getFullYear();
  return (isCurrentYear ? dayFormat : dayAndYearFormat).format(date);
}

/** "Today", "Yesterday" or the date. */
export function formatDay(timestamp: string, now = new Date()): string {
  const day = new Date(timestamp).toDateString();
  if (day === now.toDateString()) {
    return commonStrings.today;
  }
  const yesterday = new Date(now);
  yesterday.setDate(now.getDate() - 1);
  return day === yesterday.toDateString()
    ? commonStrings.yesterday
    : formatDate(timestamp, now);
}

/** The time of day, such as "9:41 AM". */
export function formatTime(timestamp: string): string {
  return timeFormat.format(new Date(timestamp));
}

/** "just now", "5 min ago", "2 h ago", or the date after a day. */
export function formatAge(timestamp: string, now = new Date()): string {
  const ageMs = now.getTime() - Date.parse(timestamp);
  if (ageMs < MINUTE_MS) {
    return commonStrings.justNow;
  }
  if (ageMs < HOUR_MS) {
    const count = Math.floor(ageMs / MINUTE_MS);
    return interpolate(commonStrings.minutesAgo, {count});
  }
  if (ageMs < DAY_MS) {
    return interpolate(commonStrings.hoursAgo, {
      count: Math.floor(ageMs / HOUR_MS),
    });
  }
  return formatDate(timestamp, now);
}
