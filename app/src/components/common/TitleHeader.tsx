import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s of the `surface` variant. */
  actions?: ReactNode;
}

/** The large title of a tab screen. It goes in the `Screen`'s children. */
export function TitleHeader({ title, subtitle, actions }: TitleHeaderProps) {
  return (
    <View className="flex-row items-center gap-2 px-gutter pb-3 pt-6">
      <View className="flex-1 items-start">
        <AppText role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}
