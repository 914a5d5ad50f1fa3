import { useTranslation } from 'react-i18next';
import { EditAnswerForm } from '../../components/answerForm/EditAnswerForm';
import { NewAnswerForm } from '../../components/answerForm/NewAnswerForm';
import { UnavailableForm } from '../../components/answerForm/UnavailableForm';
import { DetailHeader, LoadingState, Screen } from '../../components/common';
import { useIsQuestionOpen } from '../../hooks/answers/useIsQuestionOpen';
import { useAnswer, useQuestion } from '../../hooks/data';
import type { RootScreenProps } from '../../navigation/types';

/** Writes a new answer, or edits the one with `answerId`. */
export function ComposeAnswerScreen({ navigation, route }: RootScreenProps<'ComposeAnswer'>) {
  const { questionId, answerId } = route.params;
  const { t } = useTranslation('answers');
  const { data: question, ...questionQuery } = useQuestion(questionId);
  const { data: answer, ...answerQuery } = useAnswer(questionId, answerId);
  const isOpen = useIsQuestionOpen(question);

  function leaveScreen() {
    // The writer may have left while the edit was being saved.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (question && isOpen && !answerId) {
    return (
      <NewAnswerForm
        question={question}
        onPosted={() => navigation.popTo('QuestionDetail', { questionId })}
      />
    );
  }
  if (question && isOpen && answer?.isMine) {
    return <EditAnswerForm question={question} answer={answer} onSaved={leaveScreen} />;
  }

  function getUnavailableReason() {
    if (!question) return questionQuery.failure?.code;
    if (!isOpen) return 'question_closed';
    return answer ? 'not_author' : answerQuery.failure?.code;
  }

  const title = t(answerId ? 'compose.editTitle' : 'compose.title');
  const reason = getUnavailableReason();
  if (reason) {
    return (
      <UnavailableForm
        title={title}
        draftKey={answerId ? `edit:${answerId}` : `answer:${questionId}`}
        reason={reason}
        onRetry={question ? answerQuery.refetch : questionQuery.refetch}
      />
    );
  }
  return (
    <Screen isScrollable header={<DetailHeader title={title} backVariant="close" />}>
      <LoadingState cardCount={1} />
    </Screen>
  );
}
