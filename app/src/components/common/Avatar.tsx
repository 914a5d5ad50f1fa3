import { View } from 'react-native';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { IconTile } from './IconTile';

interface AvatarProps {
  /** `null` for an anonymous author, whose avatar is the same for everyone. */
  name: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

export function Avatar({ name, size = 24 }: AvatarProps) {
  if (name === null) return <IconTile icon="incognito" tone="neutral" size={size} isRound />;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-primary"
      style={{ width: size, height: size }}
    >
      <Gradient name="avatar" />
      <AppText
        weight="bold"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: Math.ceil(size * 0.38), lineHeight: size }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
