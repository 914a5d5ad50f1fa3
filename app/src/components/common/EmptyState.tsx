import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-1.5 self-center px-6 py-10">
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <AppText variant="heading" className="mt-2.5 text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="muted" className="text-center">
          {message}
        </AppText>
      )}
      {action && <Button {...action} variant="outline" size="small" className="mt-3" />}
    </View>
  );
}
