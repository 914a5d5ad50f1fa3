import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 40, isRound = false }: IconTileProps) {
  const { color, className } = TONES[tone];
  return (
    <View
      className={`items-center justify-center ${isRound ? 'rounded-full' : 'rounded-xl'} ${className}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2 + 2} color={color} />
    </View>
  );
}
