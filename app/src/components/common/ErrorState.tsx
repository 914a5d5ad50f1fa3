import { useTranslation } from 'react-i18next';
import { type FailureCode, translateError } from '../../i18n';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

/** Refusals that a retry cannot change. */
const REFUSAL_ICONS: Partial<Record<FailureCode, IconName>> = {
  no_access: 'lock-outline',
  admin_only: 'lock-outline',
  not_author: 'lock-outline',
  gone: 'delete-outline',
  results_not_ready: 'timer-sand',
};

interface ErrorStateProps {
  code: FailureCode;
  onRetry: () => void;
}

export function ErrorState({ code, onRetry }: ErrorStateProps) {
  const { t } = useTranslation(['common', 'errors']);
  const refusalIcon = REFUSAL_ICONS[code];

  if (refusalIcon) return <EmptyState icon={refusalIcon} title={translateError(code)} />;
  return (
    <EmptyState
      icon={code === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('errors:loadFailed')}
      message={translateError(code)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
