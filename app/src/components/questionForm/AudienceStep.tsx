import { useInviteeCount } from '../../hooks/questions/useInviteeCount';
import { useQuestionForm } from '../../hooks/questions/useQuestionForm';
import { translateFieldIssue } from '../../i18n';
import { Screen } from '../common';
import { AudienceSection } from './AudienceSection';
import { ClosingDateSection } from './ClosingDateSection';
import type { FormStepProps } from './FormStepLoader';
import { StepHeader } from './StepHeader';
import { SubmitFooter } from './SubmitFooter';

export function AudienceStep({ posted }: FormStepProps) {
  const form = useQuestionForm(posted);
  const { inviteeCount, issue } = useInviteeCount(form.values);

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
