import { isQuestionOpen } from '@upwell/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, ErrorState, LoadingState, Notice, Screen } from '../../components/common';
import { CommentBox } from '../../components/thread/CommentBox';
import { CommentEditor } from '../../components/thread/CommentEditor';
import { CommentList } from '../../components/thread/CommentList';
import { ThreadHeader } from '../../components/thread/ThreadHeader';
import { UnpostedComments } from '../../components/thread/UnpostedComments';
import { useAnswer, useCachedComment, useCommentList, useQuestion } from '../../hooks/data';
import { useNow } from '../../hooks/useNow';
import { formatNumber } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';

export function AnswerThreadScreen({ route }: RootScreenProps<'AnswerThread'>) {
  const { questionId, answerId, commentId: linkedCommentId } = route.params;
  const { t } = useTranslation(['thread', 'answers']);
  const now = useNow();
  const { data: question, ...questionQuery } = useQuestion(questionId);
  const { data: answer, ...answerQuery } = useAnswer(questionId, answerId);
  const comments = useCommentList(questionId, answerId);
  const [postedCommentId, setPostedCommentId] = useState<string>();
  const [editedCommentId, setEditedCommentId] = useState<string>();
  const editedComment = useCachedComment(editedCommentId);
  const unpostedComments = (
    <UnpostedComments answerId={answerId} editedCommentId={editedCommentId} />
  );

  if (!question || !answer) {
    const failure = questionQuery.failure ?? answerQuery.failure;
    const refetchThread = () =>
      Promise.all([questionQuery.refetch(), answerQuery.refetch(), comments.refetch()]);
    return (
      <Screen isScrollable header={<DetailHeader title={t('title')} />}>
        {failure ? <ErrorState code={failure.code} onRetry={refetchThread} /> : <LoadingState />}
        {(failure?.code === 'gone' || failure?.code === 'no_access') && unpostedComments}
      </Screen>
    );
  }

  const isOpen = isQuestionOpen(question, now);
  const { commentCount: count } = answer;

  const renderFooter = () => {
    if (!isOpen) return <Notice icon="lock-outline" tone="neutral" message={t('closed')} />;
    if (answer.isPending)
      return <Notice icon="clock-outline" tone="neutral" message={t('answerPending')} />;
    if (!editedComment)
      return <CommentBox question={question} answerId={answerId} onPosted={setPostedCommentId} />;
    return (
      <CommentEditor
        key={editedComment.id}
        comment={editedComment}
        onClose={() => setEditedCommentId(undefined)}
      />
    );
  };

  return (
    <Screen
      header={
        <DetailHeader
          title={t('title')}
          subtitle={t('answers:card.comments', { count, amount: formatNumber(count) })}
        />
      }
      footer={renderFooter()}
    >
      <CommentList
        list={comments}
        header={
          <>
            <ThreadHeader question={question} answer={answer} isOpen={isOpen} />
            {!isOpen && unpostedComments}
          </>
        }
        isOpen={isOpen}
        isAnonymous={question.anonymous}
        highlightedId={editedCommentId ?? linkedCommentId}
        scrollTargetId={postedCommentId ?? linkedCommentId}
        onEdit={setEditedCommentId}
      />
    </Screen>
  );
}
