import { useNavigation } from '@react-navigation/native';
import { isAnonymityLocked, TEXT_LIMITS } from '@upwell/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { useQuestionForm } from '../../hooks/questions/useQuestionForm';
import { Button, Notice, Screen, SectionHeading, TextField } from '../common';
import { AnonymityChoice } from './AnonymityChoice';
import { DiscardDraftButton } from './DiscardDraftButton';
import type { FormStepProps } from './FormStepLoader';
import { SimilarQuestions } from './SimilarQuestions';
import { StepHeader } from './StepHeader';

export function WritingStep({ posted }: FormStepProps) {
  const { t } = useTranslation(['questionForm', 'common']);
  const navigation = useNavigation();
  const form = useQuestionForm(posted);
  const titleInput = useRef<TextInput>(null);
  const detailsInput = useRef<TextInput>(null);
  const { question, values, updateValues } = form;
  const isLocked = question !== undefined && isAnonymityLocked(question);

  function continueToAudience() {
    const issues = form.validateFields(['title', 'details']);
    if (issues.title) return titleInput.current?.focus();
    if (issues.details) return detailsInput.current?.focus();
    Keyboard.dismiss();
    navigation.navigate('QuestionAudience', question && { questionId: question.id });
  }

  const footer = (
    <Button
      label={t('common:actions.continue')}
      trailingIcon="arrow-right"
      disabled={form.isClosed}
      onPress={continueToAudience}
    />
  );

  return (
    <Screen isScrollable header={<StepHeader form={form} step={1} />} footer={footer}>
      {form.isClosed && <Notice icon="lock-outline" tone="warning" message={t('closed')} />}
      <SectionHeading
        icon="help-circle-outline"
        title={t('title.heading')}
        subtitle={t('title.hint')}
      />
      <TextField
        ref={titleInput}
        label={t('title.heading')}
        isLabelHidden
        placeholder={t('title.placeholder')}
        value={values.title}
        onChangeText={title => updateValues({ title })}
        error={form.getError('title')}
        characterLimit={TEXT_LIMITS.title.max}
        autoFocus={values.title === ''}
        multiline
        // react-native-web does not implement its successor, `submitBehavior`.
        blurOnSubmit
        enterKeyHint="done"
        onSubmitEditing={Keyboard.dismiss}
        inputClassName="max-h-44"
      />
      {!question && <SimilarQuestions title={values.title} />}

      <SectionHeading icon="text" title={t('details.heading')} subtitle={t('details.hint')} />
      <TextField
        ref={detailsInput}
        label={t('details.heading')}
        isLabelHidden
        value={values.details}
        onChangeText={details => updateValues({ details })}
        error={form.getError('details')}
        characterLimit={TEXT_LIMITS.details.max}
        multiline
        inputClassName="max-h-44 min-h-20"
      />

      <SectionHeading
        icon="shield-account-outline"
        title={t('names.heading')}
        subtitle={t('names.hint')}
      />
      <AnonymityChoice
        anonymous={values.anonymous}
        isLocked={isLocked}
        onChange={anonymous => updateValues({ anonymous })}
      />
      {isLocked && <Notice icon="lock-outline" tone="neutral" message={t('names.locked')} />}
      {form.hasChanges && (
        <DiscardDraftButton isEdit={question !== undefined} onDiscard={form.discardDraft} />
      )}
    </Screen>
  );
}
