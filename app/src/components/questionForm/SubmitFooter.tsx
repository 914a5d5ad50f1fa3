import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QuestionForm } from '../../hooks/questions/useQuestionForm';
import { useNow } from '../../hooks/useNow';
import { formatDate, i18n, translateError } from '../../i18n';
import { AppText, Button, FieldError } from '../common';
import { formatPeopleCount } from '../questions/formatPeopleCount';
import { findPreset } from './closingPresets';

interface SubmitFooterProps {
  form: QuestionForm;
  inviteeCount: number | undefined;
  onSubmit: () => void;
}

function describeClosing(closesAt: string | null, now: Date): string {
  if (!closesAt) return i18n.t('questionForm:summary.noClosingDate');
  const preset = findPreset(closesAt, now);
  if (!preset) {
    return i18n.t('questionForm:summary.closesOn', { date: formatDate(closesAt, 'short', now) });
  }
  const duration = i18n.t(`questionForm:closing.presets.${preset}`);
  return i18n.t('questionForm:summary.closesIn', { duration });
}

/** A field's own error may be scrolled out of view, so the footer points to it. */
function describeFailure({ failure, getError }: QuestionForm): string | undefined {
  if (!failure) return undefined;
  if (getError('audience')) return i18n.t('questionForm:failures.audience');
  if (getError('closesAt')) return i18n.t('questionForm:failures.closesAt');
  const { code } = failure;
  const hasOwnMessage = code === 'offline' || code === 'id_taken' || code === 'anonymity_locked';
  return hasOwnMessage ? i18n.t(`questionForm:failures.${code}`) : translateError(code);
}

export function SubmitFooter({ form, inviteeCount, onSubmit }: SubmitFooterProps) {
  const { t } = useTranslation('questionForm');
  const { anonymous, closesAt } = form.values;
  const people = inviteeCount === undefined ? undefined : formatPeopleCount(inviteeCount);
  const summary = [
    t(anonymous ? 'names.anonymous' : 'names.named'),
    people,
    describeClosing(closesAt, useNow()),
  ];
  const askLabel = people ? t('submit.askPeople', { people }) : t('submit.ask');
  const failureMessage = describeFailure(form);

  return (
    <>
      {failureMessage !== undefined && (
        <View className="flex-row justify-center">
          <FieldError message={failureMessage} />
        </View>
      )}
      <AppText aria-live="polite" variant="caption" color="muted" className="text-center">
        {summary.filter(Boolean).join(' · ')}
      </AppText>
      <Button
        label={form.question ? t('submit.save') : askLabel}
        icon={form.question ? 'check' : 'send-outline'}
        isBusy={form.isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
}
