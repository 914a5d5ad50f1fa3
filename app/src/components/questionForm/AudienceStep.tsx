import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useInviteeCount } from '../../hooks/questions/useInviteeCount';
import type { QuestionForm } from '../../hooks/questions/useQuestionForm';
import { translateFieldIssue } from '../../i18n';
import type { QuestionFormParamList } from '../../navigation/types';
import { Screen } from '../common';
import { AudienceSection } from './AudienceSection';
import { ClosingDateSection } from './ClosingDateSection';
import { StepHeader } from './StepHeader';
import { SubmitFooter } from './SubmitFooter';

interface AudienceStepProps {
  form: QuestionForm;
}

export function AudienceStep({ form }: AudienceStepProps) {
  const navigation = useNavigation<NativeStackNavigationProp<QuestionFormParamList>>();
  const { inviteeCount, issue } = useInviteeCount(form.values);

  const isTextRefused = Boolean(
    form.failure && (form.getError('title') ?? form.getError('details')),
  );
  useEffect(() => {
    if (isTextRefused) navigation.popTo('WritingStep');
  }, [isTextRefused, navigation]);

  return (
    <Screen
      isScrollable
      header={<StepHeader form={form} step={2} />}
      footer={<SubmitFooter form={form} inviteeCount={inviteeCount} onSubmit={form.submitForm} />}
    >
      <AudienceSection
        form={form}
        error={form.getError('audience') ?? translateFieldIssue(issue)}
      />
      <ClosingDateSection
        closesAt={form.values.closesAt}
        error={form.getError('closesAt')}
        onChange={closesAt => form.updateValues({ closesAt })}
      />
    </Screen>
  );
}
