import { View } from 'react-native';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface SectionHeadingProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function SectionHeading({ icon, title, subtitle }: SectionHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} />
      <View className="flex-1">
        <AppText role="heading" aria-level={2} variant="subheading" weight="bold">
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}
