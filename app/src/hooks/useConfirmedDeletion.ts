import { showToast, useOverlay } from '../components/common';
import { i18n, translateError } from '../i18n';
import type { Result } from '../store';

/**
 * The returned function asks, calls `deleteItem` and reports the outcome in a toast, with the
 * `delete` texts of `namespace`. It resolves to whether the item was deleted.
 */
export function useConfirmedDeletion(namespace: 'questions' | 'answers' | 'thread') {
  const { requestConfirmation } = useOverlay();

  return async function confirmDeletion(
    deleteItem: () => Promise<Result<unknown>>,
  ): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      icon: 'delete-outline',
      title: i18n.t(`${namespace}:delete.title`),
      message: i18n.t(`${namespace}:delete.message`),
      confirmLabel: i18n.t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const { ok, failure } = await deleteItem();
    if (failure) showToast(translateError(failure.code), { tone: 'error' });
    else showToast(i18n.t(`${namespace}:delete.done`), { tone: 'success' });
    return ok;
  };
}
