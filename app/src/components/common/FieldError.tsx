import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <AppText role="alert" variant="caption" weight="medium" color="danger" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
