import type { ErrorCode } from '@upwell/contract';
import { showToast } from '../components/common/showToast';
import { i18n, translateError } from '../i18n';
import type { PendingAction } from './queue/pendingAction';

export function showRejectionToast(kind: PendingAction['kind'], code: ErrorCode): void {
  const message = i18n.t(`rejected.${kind}`, { ns: 'queue', reason: translateError(code) });
  showToast(message, { tone: 'error' });
}

export function showStorageFullToast(): void {
  showToast(i18n.t('storageFull', { ns: 'queue' }), { tone: 'error' });
}
