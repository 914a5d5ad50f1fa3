import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface ConfirmationProps extends ConfirmationOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'alert-outline',
  isDestructive = false,
  onClose,
}: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-2 p-6">
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={56} isRound />
      <AppText role="heading" variant="title" className="mt-1 w-full text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="w-full text-center">
        {message}
      </AppText>
      {/* Cancel comes first in the focus order, so that a stray Enter confirms nothing. */}
      <View className="mt-3 w-full flex-row flex-wrap-reverse gap-2">
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="neutral"
          className="max-w-full grow"
          onPress={() => onClose(false)}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          className="max-w-full grow"
          onPress={() => onClose(true)}
        />
      </View>
    </View>
  );
}
