import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { getLanguage, i18n } from './i18n';

const DATE_LOCALES = { en: enUS, es };
// `toLocaleString` builds a formatter on every call, and a list formats several numbers a row.
const NUMBER_FORMATS = { en: new Intl.NumberFormat('en'), es: new Intl.NumberFormat('es') };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** A `Date` or an ISO string. */
type DateInput = Date | string;

function formatPattern(date: DateInput, pattern: string): string {
  return format(date, pattern, { locale: DATE_LOCALES[getLanguage()] });
}

/**
 * Formats `date` in the device's time zone: "29 Jan" (short), "29 January" (long) or
 * "Friday 29 January, 17:00" (full). Adds the year when it differs from that of `now`.
 */
export function formatDate(date: DateInput, length: 'short' | 'long' | 'full', now: Date): string {
  const patternName = isSameYear(date, now) ? length : (`${length}WithYear` as const);
  return formatPattern(date, i18n.t(`datePatterns.${patternName}`));
}

/** "Fri" */
export function formatWeekday(date: DateInput): string {
  return formatPattern(date, i18n.t('datePatterns.weekday'));
}

function formatMinutes(minutes: number): string {
  if (minutes < MINUTES_PER_HOUR) return i18n.t('time.minutes', { amount: minutes });
  if (minutes < MINUTES_PER_DAY) {
    return i18n.t('time.hours', { amount: Math.floor(minutes / MINUTES_PER_HOUR) });
  }
  return i18n.t('time.days', { amount: Math.floor(minutes / MINUTES_PER_DAY) });
}

/** The time since `date`: "now", "35 min", "2 h", "1 d", then the date after a week. */
export function formatAge(date: DateInput, now: Date): string {
  const minutes = differenceInMinutes(now, date);
  if (minutes < 1) return i18n.t('time.now');
  return minutes < MINUTES_PER_WEEK ? formatMinutes(minutes) : formatDate(date, 'short', now);
}

/** The time until `date`: "35 min", "5 h" or "3 d", and never less than "1 min". */
export function formatTimeLeft(date: DateInput, now: Date): string {
  return formatMinutes(Math.max(1, differenceInMinutes(date, now, { roundingMethod: 'ceil' })));
}

export function formatNumber(value: number): string {
  return NUMBER_FORMATS[getLanguage()].format(value);
}
