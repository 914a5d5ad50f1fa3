import { useEffect, useRef } from 'react';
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
  const cancelButtonRef = useRef<View>(null);

  // Cancel takes the keyboard focus, so that a stray Enter confirms nothing.
  useEffect(() => cancelButtonRef.current?.focus(), []);

  return (
    <View className="items-center gap-2 p-6">
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={56} isRound />
      <AppText role="heading" variant="title" className="mt-1 w-full text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="w-full text-center">
        {message}
      </AppText>
      <View className="mt-3 w-full flex-row flex-wrap-reverse gap-2">
        <Button
          ref={cancelButtonRef}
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
