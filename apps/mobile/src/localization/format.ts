import {i18n} from './i18n';

// Dates come from the server as campus time, and are only reworded here: many phones hold outdated zone data for Morocco.

/** `2027-01-06` or `2027-01-06T09:00` as "6 January 2027". A year alone stays as it is. */
export const formatDate = (date: string): string => {
  const [year = '', month, day] = date.slice(0, 10).split('-');
  if (!month) return year;
  return `${Number(day)} ${i18n.t('month_names').split(',')[Number(month) - 1]} ${year}`;
};

export const formatTime = (campusTime: string): string => campusTime.slice(11, 16);

export const formatDateTime = (campusTime: string): string => i18n.t('date_at_time', {date: formatDate(campusTime), time: formatTime(campusTime)});

/** 899 as "14:59". */
export const formatCountdown = (seconds: number): string => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** A wait, rounded up to minutes or hours. */
export const formatWait = (seconds: number): string =>
  seconds > 3600 ? i18n.t('wait_hours', {count: Math.ceil(seconds / 3600)}) : i18n.t('wait_minutes', {count: Math.max(1, Math.ceil(seconds / 60))});
