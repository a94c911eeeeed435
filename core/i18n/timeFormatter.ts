import type { TFunction } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from '../time/duration';
import { getZonedTime } from '../time/zonedTime';
import type { DeviceLocale } from './locale';
import { calendarMessages } from './messages/calendar';
import { NO_BREAK_SPACE } from './valueFormatter';

export interface TimeFormatter {
  /** "18:00" or "6:00 PM" */
  formatTime(time: Timestamp, timeZone: string): string;
  /** "18" or "6 PM", for axes */
  formatHour(time: Timestamp, timeZone: string): string;
  /** "Monday" */
  formatWeekday(time: Timestamp, timeZone: string): string;
  /** "Mon" */
  formatShortWeekday(time: Timestamp, timeZone: string): string;
  /** "Mon 18:00" */
  formatWeekdayTime(time: Timestamp, timeZone: string): string;
  /** "11 April" */
  formatDate(time: Timestamp, timeZone: string): string;
  /** "Updated 42 min ago" */
  formatDataAge(ageMs: number): string;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createTimeFormatter(locale: DeviceLocale, t: TFunction): TimeFormatter {
  const { weekdays, shortWeekdays, months } = calendarMessages[locale.language];

  function formatClock(hour: number, minuteSuffix: string): string {
    if (locale.uses24HourClock) return `${padToTwoDigits(hour)}${minuteSuffix}`;
    return `${hour % 12 || 12}${minuteSuffix}${NO_BREAK_SPACE}${hour < 12 ? 'AM' : 'PM'}`;
  }

  function formatTime(time: Timestamp, timeZone: string): string {
    const { hour, minute } = getZonedTime(time, timeZone);
    return formatClock(hour, `:${padToTwoDigits(minute)}`);
  }

  function formatShortWeekday(time: Timestamp, timeZone: string): string {
    return shortWeekdays[getZonedTime(time, timeZone).weekdayIndex] ?? '';
  }

  function formatDate(time: Timestamp, timeZone: string): string {
    const { day, monthIndex } = getZonedTime(time, timeZone);
    const key = locale.regionCode === 'US' ? 'calendar.dateUnitedStates' : 'calendar.date';
    return t(key, { day, month: months[monthIndex] });
  }

  function formatDataAge(ageMs: number): string {
    if (ageMs < MINUTE_MS) return t('calendar.updatedNow');
    if (ageMs < HOUR_MS) {
      return t('calendar.updatedMinutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < 2 * DAY_MS) {
      return t('calendar.updatedHoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
    }
    return t('calendar.updatedDaysAgo', { count: Math.floor(ageMs / DAY_MS) });
  }

  return {
    formatTime,
    formatHour: (time, timeZone) => formatClock(getZonedTime(time, timeZone).hour, ''),
    formatWeekday: (time, timeZone) => weekdays[getZonedTime(time, timeZone).weekdayIndex] ?? '',
    formatShortWeekday,
    formatWeekdayTime: (time, timeZone) =>
      `${formatShortWeekday(time, timeZone)} ${formatTime(time, timeZone)}`,
    formatDate,
    formatDataAge,
  };
}
