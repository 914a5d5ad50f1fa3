import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../common';

/** The returned function asks first, then calls `discard` and leaves the screen. */
export function useDraftDiscard(discard: () => void): () => Promise<void> {
  const { t } = useTranslation('answers');
  const { requestConfirmation } = useOverlay();
  const navigation = useNavigation();

  return async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: 'delete-outline',
      title: t('compose.discardTitle'),
      message: t('compose.discardMessage'),
      confirmLabel: t('compose.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    discard();
  };
}
