import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QuestionForm } from '../../hooks/questions/useQuestionForm';
import { AppText, DetailHeader, ProgressStrip } from '../common';

const STEP_COUNT = 2;

interface StepHeaderProps {
  form: QuestionForm;
  step: 1 | 2;
}

export function StepHeader({ form, step }: StepHeaderProps) {
  const { t } = useTranslation('questionForm');
  const stepLabel = t('header.step', { step, stepCount: STEP_COUNT });

  const badge = (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-full bg-primary-tint"
    >
      <AppText variant="label" color="primary" allowFontScaling={false}>
        {`${step}/${STEP_COUNT}`}
      </AppText>
    </View>
  );

  return (
    <DetailHeader
      title={t(form.question ? 'header.edit' : 'header.new')}
      subtitle={form.hasChanges ? t('header.draftSaved') : stepLabel}
      backVariant={step === 1 ? 'close' : 'back'}
      onBack={step === 1 ? undefined : form.returnToFirstStep}
      actions={badge}
    >
      <ProgressStrip label={stepLabel} current={step} total={STEP_COUNT} />
    </DetailHeader>
  );
}
