import type { Comment } from '@upwell/contract';
import { entitiesReceived, itemDeleted } from '../cache/cacheSlice';
import { callApi } from '../callApi';
import type { Result } from '../result';
import type { AppThunk } from '../types';
import { loadAnswer } from './answerThunks';

type CommentReference = Pick<Comment, 'id' | 'answerId' | 'questionId'>;

export function editComment(
  { id, questionId }: CommentReference,
  text: string,
): AppThunk<Promise<Result<Comment>>> {
  return async dispatch => {
    const result = await dispatch(
      callApi(api => api.updateComment(id, { text }), { questionId, itemId: id }),
    );
    if (result.ok) dispatch(entitiesReceived({ comments: [result.data] }));
    return result;
  };
}

export function deleteComment({
  id,
  answerId,
  questionId,
}: CommentReference): AppThunk<Promise<Result>> {
  return async dispatch => {
    const result = await dispatch(
      callApi(api => api.deleteComment(id), { questionId, itemId: id }),
    );
    if (result.ok) {
      dispatch(itemDeleted(id));
      void dispatch(loadAnswer({ id: answerId, questionId }));
    }
    return result;
  };
}
