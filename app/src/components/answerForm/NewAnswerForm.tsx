import type { Question } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { useAnswerDraft } from '../../hooks/data';
import { translateError } from '../../i18n';
import { postAnswerDraft, useAppDispatch } from '../../store';
import { useSmallAudienceConfirmation } from '../answers/anonymity';
import { Notice, useOverlay } from '../common';
import { AnswerForm } from './AnswerForm';
import { SimilarAnswers } from './SimilarAnswers';

interface NewAnswerFormProps {
  question: Question;
  onPosted: () => void;
}

export function NewAnswerForm({ question, onPosted }: NewAnswerFormProps) {
  const { t } = useTranslation('answers');
  const dispatch = useAppDispatch();
  const draft = useAnswerDraft(question.id);
  const { requestConfirmation } = useOverlay();
  const confirmSmallAudience = useSmallAudienceConfirmation();
  const termsChange = question.anonymous ? 'nowAnonymous' : 'nowNamed';

  function confirmPosting(): Promise<boolean> {
    if (question.anonymous || !draft.hasTermsChanged) return confirmSmallAudience(question);
    // The change can arrive just before the tap, too late for its notice to be read.
    return requestConfirmation({
      icon: 'account-outline',
      title: t('compose.nowNamed'),
      message: t('compose.nowNamedHint'),
      confirmLabel: t('compose.postNamed'),
    });
  }

  async function postAnswer() {
    if (!(await confirmPosting())) return;
    // Accepts the terms as of the tap. The server refuses the answer if they have changed since.
    draft.acceptTerms();
    if (dispatch(postAnswerDraft(question.id)).ok) onPosted();
  }

  const warning = draft.hasTermsChanged
    ? { title: t(`compose.${termsChange}`), message: t(`compose.${termsChange}Hint`) }
    : draft.rejection && { title: t('detail.unposted'), message: translateError(draft.rejection) };

  return (
    <AnswerForm
      title={t('compose.title')}
      question={question}
      draft={draft}
      hasChanges={draft.text !== ''}
      submitLabel={t('compose.post')}
      onSubmit={postAnswer}
      warning={warning && <Notice icon="alert-outline" tone="warning" {...warning} />}
    >
      <SimilarAnswers question={question} text={draft.text} />
    </AnswerForm>
  );
}
