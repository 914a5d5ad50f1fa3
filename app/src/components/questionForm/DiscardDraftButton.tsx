import { useTranslation } from 'react-i18next';
import { Button, useOverlay } from '../common';

interface DiscardDraftButtonProps {
  isEdit: boolean;
  onDiscard: () => void;
}

export function DiscardDraftButton({ isEdit, onDiscard }: DiscardDraftButtonProps) {
  const { t } = useTranslation('questionForm');
  const { requestConfirmation } = useOverlay();
  const variant = isEdit ? 'discardChanges' : 'discardDraft';

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: 'delete-outline',
      title: t(`${variant}.title`),
      message: t(`${variant}.message`),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Button
      label={t(`${variant}.button`)}
      icon="delete-outline"
      variant="text"
      size="small"
      className="mt-auto self-center"
      onPress={confirmDiscard}
    />
  );
}
