import {
  type AudienceRequest,
  type AudienceSelection,
  type CreateQuestionRequest,
  isAnonymityLocked,
  isAudienceLocked,
  type Question,
  type UpdateQuestionRequest,
} from '@upwell/contract';
import type { QuestionValues } from '../../store';
import { EMPTY_SELECTION } from './audienceSelection';

export type QuestionChanges = Partial<QuestionValues>;
export type AudienceValues = Pick<QuestionValues, 'audience' | 'selection'>;

export const DEFAULT_VALUES: QuestionValues = {
  title: '',
  details: '',
  anonymous: false,
  audience: 'org',
  selection: EMPTY_SELECTION,
  closesAt: null,
};

export function getQuestionValues(
  { title, details, anonymous, audience, closesAt }: Question,
  selection: AudienceSelection,
): QuestionValues {
  return { title, details, anonymous, audience, selection, closesAt };
}

function getSelectionIds({ groups, members, excludedIds }: AudienceSelection) {
  return {
    groupIds: groups.map(group => group.id).sort(),
    inviteeIds: members.map(member => member.id).sort(),
    excludedIds: [...excludedIds].sort(),
  };
}

function areSelectionsEqual(first: AudienceSelection, second: AudienceSelection): boolean {
  return (
    first === second ||
    JSON.stringify(getSelectionIds(first)) === JSON.stringify(getSelectionIds(second))
  );
}

/** The fields of `values` that differ from `initial`. */
export function getChanges(initial: QuestionValues, values: QuestionValues): QuestionChanges {
  const { title, details, anonymous, audience, selection, closesAt } = values;
  return {
    ...(title !== initial.title && { title }),
    ...(details !== initial.details && { details }),
    ...(anonymous !== initial.anonymous && { anonymous }),
    ...(audience !== initial.audience && { audience }),
    ...(!areSelectionsEqual(selection, initial.selection) && { selection }),
    ...(closesAt !== initial.closesAt && { closesAt }),
  };
}

/** The fields that the first answer has locked, which override a draft written before it. */
export function getLockedValues(question: Question, initial: QuestionValues): QuestionChanges {
  const { anonymous, audience, selection } = initial;
  return {
    ...(isAnonymityLocked(question) && { anonymous }),
    ...(isAudienceLocked(question) && { audience, selection }),
  };
}

export function isAudienceChanged(initial: AudienceValues, values: AudienceValues): boolean {
  if (values.audience !== initial.audience) return true;
  return values.audience === 'selected' && !areSelectionsEqual(values.selection, initial.selection);
}

export function toAudienceRequest({ audience, selection }: AudienceValues): AudienceRequest {
  return audience === 'org' ? { audience } : { audience, ...getSelectionIds(selection) };
}

export function toCreateRequest(values: QuestionValues): CreateQuestionRequest {
  const { title, details, anonymous, closesAt } = values;
  return { title, details, anonymous, closesAt, ...toAudienceRequest(values) };
}

/** Holds only the changed fields, because a resent audience would expand its groups again. */
export function toUpdateRequest(
  initial: QuestionValues,
  values: QuestionValues,
): UpdateQuestionRequest {
  const { audience, selection, ...changes } = getChanges(initial, values);
  return { ...changes, ...(isAudienceChanged(initial, values) && toAudienceRequest(values)) };
}
