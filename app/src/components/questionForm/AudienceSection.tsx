import { isAudienceLocked } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import type { QuestionForm } from '../../hooks/questions/useQuestionForm';
import { Notice, SectionHeading, SegmentedControl } from '../common';
import { OrganizationAudienceNotice } from '../questions/OrganizationAudienceNotice';
import { QuestionPills } from '../questions/QuestionPills';
import { AudiencePicker } from './AudiencePicker';

const AUDIENCE_KINDS = ['org', 'selected'] as const;

interface AudienceSectionProps {
  form: QuestionForm;
  error: string | undefined;
}

export function AudienceSection({ form, error }: AudienceSectionProps) {
  const { t } = useTranslation('questionForm');
  const { question, values, updateValues } = form;
  const heading = (
    <SectionHeading
      icon="account-group"
      title={t('audience.heading')}
      subtitle={t('audience.hint')}
    />
  );

  if (question && isAudienceLocked(question)) {
    return (
      <>
        {heading}
        <QuestionPills question={question} hasHeadCount />
        <Notice icon="lock-outline" tone="neutral" message={t('audience.locked')} />
      </>
    );
  }

  return (
    <>
      {heading}
      <SegmentedControl
        label={t('audience.heading')}
        options={AUDIENCE_KINDS.map(value => ({ value, label: t(`audience.kinds.${value}`) }))}
        value={values.audience}
        onChange={audience => updateValues({ audience })}
      />
      {values.audience === 'org' ? (
        <OrganizationAudienceNotice />
      ) : (
        <AudiencePicker
          selection={values.selection}
          error={error}
          onChange={selection => updateValues({ selection })}
        />
      )}
      {question && form.isAudienceChanged && (
        <Notice icon="information-outline" tone="warning" message={t('audience.changed')} />
      )}
    </>
  );
}
