import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  className?: string;
}

/** A static tag. `Chip` is the pressable one. */
export function Pill({ label, icon, tone = 'neutral', className = '' }: PillProps) {
  const { color, className: toneClassName } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${toneClassName} ${className}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="micro" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
