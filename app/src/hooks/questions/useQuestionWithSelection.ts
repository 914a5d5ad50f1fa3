import type { AudienceSelection, Question } from '@upwell/contract';
import { useMemo } from 'react';
import { EMPTY_SELECTION } from '../../components/questionForm/audienceSelection';
import type { Api } from '../../services/api/api';
import type { Failure } from '../../store';
import { useApiQuery, useQuestion } from '../data';

const NOT_AUTHOR: Failure = { code: 'not_author' };

export interface QuestionWithSelection {
  question: Question;
  selection: AudienceSelection;
}

/** A question with the groups and people that it invites, which only its asker may read. */
export function useQuestionWithSelection(questionId: string | undefined) {
  const questionQuery = useQuestion(questionId);
  const question = questionQuery.data;
  const isMine = question?.isMine;
  const selectionQuery = useApiQuery(
    useMemo(
      () => (questionId && isMine ? (api: Api) => api.getQuestionAudience(questionId) : null),
      [questionId, isMine],
    ),
  );
  const selection = question?.audience === 'org' ? EMPTY_SELECTION : selectionQuery.data;
  const { failure, refetch } = question ? selectionQuery : questionQuery;

  if (isMine === false) return { data: undefined, failure: NOT_AUTHOR, refetch };
  return { data: question && selection && { question, selection }, failure, refetch };
}
