import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { UserText } from './UserText';

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

export function RemovableChip({ label, onRemove }: RemovableChipProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('actions.remove', { name: label })}
      onPress={onRemove}
      className="min-h-target max-w-full justify-center rounded-full"
    >
      <View className="flex-row items-center gap-1 rounded-full bg-primary-tint px-3 py-1.5">
        <UserText variant="micro" color="primary-dark" numberOfLines={1} className="shrink">
          {label}
        </UserText>
        <Icon name="close" size={14} color="primary-dark" />
      </View>
    </Touchable>
  );
}
