import { isQuestionOpen, type Question } from '@upwell/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { formatDate, formatTimeLeft, formatWeekday, i18n } from '../../i18n';

const COUNTDOWN_HOURS = 24;
const DAYS_PER_WEEK = 7;

interface ClosingStatus {
  label: string;
  isNear: boolean;
}

function formatClosingDay(closesAt: string, now: Date): string {
  const isWithinWeek = differenceInCalendarDays(closesAt, now) < DAYS_PER_WEEK;
  return isWithinWeek ? formatWeekday(closesAt) : formatDate(closesAt, 'short', now);
}

/** "Open", "Closes 29 Jan", "Closes Fri", "Closes in 5 h" or "Closed 29 Jan". */
export function getClosingStatus(
  question: Pick<Question, 'status' | 'closesAt' | 'closedAt'>,
  now: Date,
): ClosingStatus {
  const closingTime = question.closedAt ?? question.closesAt;
  if (closingTime === null) return { label: i18n.t('questions:closing.open'), isNear: false };

  if (!isQuestionOpen(question, now)) {
    const date = formatDate(closingTime, 'short', now);
    return { label: i18n.t('questions:closing.closedOn', { date }), isNear: false };
  }
  if (differenceInHours(closingTime, now) < COUNTDOWN_HOURS) {
    const timeLeft = formatTimeLeft(closingTime, now);
    return { label: i18n.t('questions:closing.closesIn', { timeLeft }), isNear: true };
  }
  const date = formatClosingDay(closingTime, now);
  return { label: i18n.t('questions:closing.closesOn', { date }), isNear: false };
}
