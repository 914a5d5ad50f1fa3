import { useTranslation } from 'react-i18next';
import { useOverlay } from '../common';

/** The returned function asks first, then calls `discardDraft`. */
export function useConfirmedDiscard(discardDraft: () => void): () => Promise<void> {
  const { t } = useTranslation('answers');
  const { requestConfirmation } = useOverlay();

  return async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: 'delete-outline',
      title: t('compose.discardTitle'),
      message: t('compose.discardMessage'),
      confirmLabel: t('compose.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardDraft();
  };
}
