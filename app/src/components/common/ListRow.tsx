import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { UserText } from './UserText';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of a row in a card or sheet. Wrap it in `Touchable` to make it a control. */
export function ListRow({ title, subtitle, titleColor, leading, trailing }: ListRowProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-3.5 py-2">
      {leading}
      <View className="flex-1 items-start">
        <UserText variant="subheading" weight="medium" color={titleColor}>
          {title}
        </UserText>
        {subtitle !== undefined && (
          <UserText variant="caption" color="muted">
            {subtitle}
          </UserText>
        )}
      </View>
      {trailing}
    </View>
  );
}
