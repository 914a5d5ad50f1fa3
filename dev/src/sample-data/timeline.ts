import type { CreateQuestionRequest } from '@upwell/contract';
import { randomUUID } from 'node:crypto';
import type { SampleRequest } from './organization-client.js';
import { LARKSPUR } from './organizations.js';
import { CLOSED_QUESTIONS } from './questions/closed-questions.js';
import { LARGE_QUESTION } from './questions/large-question.js';
import { OPEN_QUESTIONS } from './questions/open-questions.js';
import type { SampleAnswer, SampleQuestion } from './questions/sample-question.js';
import { getStableFraction, shuffleStably } from './stable-random.js';

export const SAMPLE_QUESTIONS = [LARGE_QUESTION, ...OPEN_QUESTIONS, ...CLOSED_QUESTIONS];

const LOGIN_NAMES = LARKSPUR.logins.map(login => login.displayName);
const MAX_PARTICIPATION_RATE = 0.87;
const NOTIFICATIONS_READ_AT_HOUR = -40;

interface TimelineContext {
  getId(groupName: string): string;
  getDate(hour: number): Date;
}

interface AnswerContext {
  questionId: string;
  participantNames: string[];
  postedAtHour: number;
  /** The last hour at which the answer can get a vote or a comment. */
  endHour: number;
}

function interpolateHour(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

function planPost(hour: number, memberName: string, path: string, body?: object): SampleRequest {
  return { hour, memberName, method: 'POST', path, body };
}

/** Leaves the test logins out, so that they still have everything to vote on. */
function pickParticipants({ title, groupNames }: SampleQuestion): string[] {
  const names = LARKSPUR.members
    .filter(member => groupNames?.some(name => member.groupNames.includes(name)) ?? true)
    .map(member => member.displayName)
    .filter(name => !LOGIN_NAMES.includes(name));
  return shuffleStably(names, title).slice(0, Math.ceil(names.length * MAX_PARTICIPATION_RATE));
}

function planAnswer(answer: SampleAnswer, context: AnswerContext): SampleRequest[] {
  const { text, author, comments = [] } = answer;
  const { questionId, postedAtHour, endHour } = context;
  const [upCount, downCount] = answer.votes;
  const id = randomUUID();
  const [authorName, ...otherNames] = new Set([
    ...(author ? [author] : []),
    ...shuffleStably(context.participantNames, text),
  ]);
  if (!authorName || otherNames.length < upCount + downCount) {
    throw new Error(`The answer "${text}" has more votes than its question has participants`);
  }
  const votedAtHour = interpolateHour(postedAtHour, endHour, 0.1 + 0.8 * getStableFraction(text));

  return [
    planPost(postedAtHour, authorName, '/answers', { id, questionId, text }),
    ...otherNames.slice(0, upCount + downCount).map((memberName, index): SampleRequest => ({
      hour: votedAtHour,
      memberName,
      method: 'PUT',
      path: `/answers/${id}/vote`,
      body: { value: index < upCount ? 1 : -1 },
    })),
    ...otherNames.slice(0, comments.length).map((memberName, index): SampleRequest => ({
      hour: interpolateHour(postedAtHour, endHour, (index + 1) / (comments.length + 1)),
      memberName,
      method: 'POST',
      path: `/answers/${id}/comments`,
      body: { text: comments[index] },
    })),
  ];
}

function planQuestion(
  question: SampleQuestion,
  { getId, getDate }: TimelineContext,
): SampleRequest[] {
  const { title, details, asker, anonymous, groupNames } = question;
  const { postedAtHour, closesAtHour, closedAtHour, visitedAtHour } = question;
  const questionId = randomUUID();
  const path = `/questions/${questionId}`;
  const body: CreateQuestionRequest = {
    id: questionId,
    title,
    details,
    anonymous,
    audience: groupNames ? 'selected' : 'org',
    groupIds: groupNames?.map(getId),
    closesAt: closesAtHour === undefined ? null : getDate(closesAtHour).toISOString(),
  };
  const participantNames = pickParticipants(question);
  const endHour = closedAtHour ?? 0;

  return [
    planPost(postedAtHour, asker, '/questions', body),
    ...question.answers.flatMap((answer, index, answers) =>
      planAnswer(answer, {
        questionId,
        participantNames,
        postedAtHour: interpolateHour(postedAtHour, endHour, (index + 1) / (answers.length + 1)),
        endHour,
      }),
    ),
    ...(closedAtHour ? [planPost(closedAtHour, asker, `${path}/close`)] : []),
    ...(visitedAtHour
      ? LOGIN_NAMES.map(name => planPost(visitedAtHour, name, `${path}/visit`))
      : []),
  ];
}

/** Every request that Larkspur's members have made, oldest first. */
export function planTimeline(context: TimelineContext): SampleRequest[] {
  return [
    ...SAMPLE_QUESTIONS.flatMap(question => planQuestion(question, context)),
    ...LOGIN_NAMES.map(name =>
      planPost(NOTIFICATIONS_READ_AT_HOUR, name, '/notifications/read', {}),
    ),
  ].sort((left, right) => left.hour - right.hour);
}
